const shared = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  modulePathIgnorePatterns: ["<rootDir>/build/"],
  clearMocks: true
};

const ES_MODULE_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@?expo",
  "@react-navigation",
  "standard-navigation",
  "@reduxjs",
  "d3-",
  "internmap",
  "immer",
  "react-redux",
  "color"
];

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: "logic",
      testEnvironment: "<rootDir>/test/support/timeZoneEnvironment.js",
      testMatch: ["<rootDir>/test/{domain,storage,services}/**/*.test.ts"]
    },
    {
      ...shared,
      displayName: "native",
      preset: "jest-expo",
      transform: { "\\.mjs$": "babel-jest" },
      setupFiles: ["<rootDir>/test/support/nativeSetup.js"],
      testMatch: ["<rootDir>/test/{app,device}/**/*.test.{ts,tsx}"],
      transformIgnorePatterns: [
        `node_modules/(?!${ES_MODULE_PACKAGES.join("|")})`,
        "node_modules/react-native-worklets/plugin",
        "node_modules/@react-native/babel-preset"
      ]
    }
  ]
};
