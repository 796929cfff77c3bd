const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier");

const TEST_FILES = ["**/__tests__/**", "src/testing/**"];

/** Forbids imports into `target` from each of `sources`. */
const forbidImports = (target, sources) => sources.map((from) => ({ target, from }));

const UI_LAYERS = ["./src/components", "./src/navigation", "./src/theme"];
const LAYER_ZONES = [
  ...forbidImports("./src", ["./dev", "./e2e", "./scripts", "./benchmarks", "./src/testing"]),
  ...forbidImports("./src/domain", [
    ...UI_LAYERS,
    "./src/hooks",
    "./src/services",
    "./src/storage",
  ]),
  ...forbidImports("./src/storage", [...UI_LAYERS, "./src/hooks", "./src/services"]),
  ...forbidImports("./src/services", [...UI_LAYERS, "./src/hooks"]),
  ...forbidImports("./src/hooks", ["./src/components"]),
];

const BROWSER_GLOBALS = ["window", "document", "navigator", "localStorage", "location", "__DEV__"];
const METHODS_MISSING_FROM_HERMES = ["toSorted", "toReversed", "toSpliced"];

module.exports = defineConfig([
  {
    ignores: [
      "server/",
      "artifacts/",
      "**/dist/",
      "**/.expo/",
      "android/",
      "ios/",
      "src/services/api/schema.ts",
      "src/storage/migrations/",
    ],
  },
  expoConfig,
  prettierConfig,
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["**/*.ts", "**/*.tsx"],
    rules: { "import/no-cycle": ["error", { ignoreExternal: true }] },
  },
  {
    files: ["**/*.ts"],
    ignores: ["**/__tests__/**", "e2e/*.ts"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  {
    files: ["src/**/*.ts", "src/**/*.tsx", "index.ts"],
    ignores: TEST_FILES,
    rules: {
      "import/no-restricted-paths": ["error", { zones: LAYER_ZONES }],
      "no-restricted-globals": ["error", ...BROWSER_GLOBALS],
      "no-restricted-properties": [
        "error",
        ...METHODS_MISSING_FROM_HERMES.map((property) => ({ property })),
        { object: "Object", property: "groupBy" },
        { object: "Map", property: "groupBy" },
      ],
    },
  },
  {
    files: ["src/domain/**/*.ts"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: ["react", "react-*", "expo", "expo-*", "node:*"] },
      ],
    },
  },
]);
