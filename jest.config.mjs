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
  "lucide-react-native",
];

const ADAPTER_TESTS = "<rootDir>/src/shared/adapters/**/*.test.{ts,tsx}";
/** The code that branches on the platform, and the acceptance checks. */
const ANDROID_TESTS = [
  ADAPTER_TESTS,
  "<rootDir>/src/shared/ui/**/*.test.tsx",
  "<rootDir>/src/**/ScanBarcodeScreen.test.tsx",
  "<rootDir>/test/acceptance/*.test.tsx",
];

function createPhoneProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: "mobile",
    testMatch,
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
      testMatch: ["<rootDir>/{functions,mobile}/**/*.emulator.test.ts"],
    },
    createPhoneProject("ios", [ADAPTER_TESTS, "<rootDir>/**/*.test.tsx"]),
    createPhoneProject("android", ANDROID_TESTS),
  ],
};
