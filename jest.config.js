const shared = {
  roots: ["<rootDir>/src", "<rootDir>/dev"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
};

const UNTRANSPILED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "expo",
  "@expo",
  "lucide-react-native",
  "vexflow",
  "d3-",
  "internmap",
];
const transformIgnorePatterns = [`node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`];

const createPlatformProject = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["**/*.test.tsx", "**/*.native.test.ts"],
  transformIgnorePatterns,
});

module.exports = {
  watchman: false,
  projects: [
    {
      ...shared,
      displayName: "logic",
      testEnvironment: "node",
      testMatch: ["**/*.test.ts", "!**/*.native.test.ts"],
      transformIgnorePatterns,
    },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};
