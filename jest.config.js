const sharedConfig = {
  roots: ["<rootDir>/src", "<rootDir>/dev"],
  setupFilesAfterEnv: ["<rootDir>/dev/testing/setup.ts"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1", "^@dev/(.*)$": "<rootDir>/dev/$1" },
  transformIgnorePatterns: [
    "/node_modules/(?!(.*react-native|expo|@expo|@react-navigation|@shopify|@lobehub|nativewind))",
    "/node_modules/react-native-(reanimated|worklets)/plugin/",
  ],
};

module.exports = {
  // The first screen test of a cold run compiles the whole app.
  testTimeout: 120_000,
  // Each screen suite leaves its modules in the heap, so a long run would exhaust it.
  workerIdleMemoryLimit: "1.5GB",
  projects: [
    {
      ...sharedConfig,
      displayName: "ios",
      preset: "jest-expo/ios",
      testMatch: ["**/*.test.{ts,tsx}", "!**/*.android.test.tsx"],
    },
    {
      ...sharedConfig,
      displayName: "android",
      preset: "jest-expo/android",
      testMatch: ["**/*.test.tsx"],
    },
  ],
};
