const nodeProject = {
  testEnvironment: "node",
  transform: {
    "\\.tsx?$": ["@swc/jest", { jsc: { target: "es2022", transform: { react: { runtime: "automatic" } } } }],
  },
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/mobile/src/$1" },
  modulePathIgnorePatterns: ["<rootDir>/functions/dist", "<rootDir>/mobile/__mocks__"],
};

const UNTRANSPILED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "@?firebase",
  "gifted-charts-core",
  "@shopify/flash-list",
  "@gorhom",
];

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: "mobile",
    testMatch: ["<rootDir>/**/*.test.tsx", "<rootDir>/src/shared/adapters/**/*.test.ts"],
    testPathIgnorePatterns: ["/node_modules/", "\\.emulator\\.test\\.ts$"],
    resolver: "react-native-worklets/jest/resolver",
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
    transform: { "\\.mjs$": "babel-jest" },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`,
      "/node_modules/.*(babel-preset|/plugin/)",
    ],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/src/$1",
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "react-native-gesture-handler/src/components/ReanimatedSwipeable",
    },
  };
}

export default {
  // The first render of the app transpiles React Native when the cache is cold.
  testTimeout: 180_000,
  workerIdleMemoryLimit: "1500MB",
  projects: [
    {
      ...nodeProject,
      displayName: "unit",
      testMatch: ["<rootDir>/{packages,functions,mobile,scripts}/**/*.test.ts"],
      testPathIgnorePatterns: ["/node_modules/", "\\.emulator\\.test\\.ts$", "/mobile/src/shared/adapters/"],
    },
    {
      ...nodeProject,
      displayName: "emulators",
      setupFilesAfterEnv: ["<rootDir>/functions/test/setUpEmulatorTests.ts"],
      testMatch: ["<rootDir>/{functions,mobile}/**/*.emulator.test.ts"],
    },
    createPhoneProject("ios"),
    createPhoneProject("android"),
  ],
};
