const UNTRANSPILED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "expo",
  "@expo",
  "lucide-react-native",
  "react-error-boundary",
  "standard-navigation",
  "vexflow",
  "d3-",
  "internmap",
];

const shared = {
  roots: ["<rootDir>/src", "<rootDir>/dev"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  transform: { "\\.mjs$": "babel-jest" },
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`],
};

const createPlatformProject = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["**/*.test.tsx", "**/*.native.test.ts"],
  setupFiles: [
    "<rootDir>/node_modules/@react-native-google-signin/google-signin/jest/build/jest/setup.js",
  ],
  setupFilesAfterEnv: ["<rootDir>/src/testing/setupNative.ts"],
});

module.exports = {
  watchman: false,
  projects: [
    {
      ...shared,
      displayName: "logic",
      testEnvironment: "node",
      transform: { "\\.(m?js|tsx?)$": "babel-jest" },
      testMatch: ["**/*.test.ts", "!**/*.native.test.ts"],
    },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};
