const shared = {
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native[^/]*|@react-navigation|@shopify|@noble|@exodus|uuid|lucide-react-native|d3-[^/]*|internmap|nanoevents|plist)/)',
  ],
};

module.exports = {
  testTimeout: 30000,
  maxWorkers: '100%',
  projects: [
    {
      ...shared,
      displayName: 'unit',
      testMatch: ['<rootDir>/test/{unit,model}/**/*.test.ts'],
      // Much quicker than Babel, whose output the Hermes and bundle checks run.
      transform: { '\\.[jt]sx?$': '@sucrase/jest-plugin' },
    },
    {
      ...shared,
      displayName: 'screens',
      testMatch: ['<rootDir>/test/screens/**/*.test.tsx'],
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      transform: { '\\.mjs$': 'babel-jest' },
    },
  ],
};
