const shared = {
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native[^/]*|@react-navigation|@shopify|@noble|@exodus|uuid|lucide-react-native|d3-[^/]*|internmap|nanoevents|plist)/)',
  ],
};

// Much quicker than Babel, whose output the Hermes and bundle checks run.
const sucrase = {
  '\\.(m?js|tsx?)$': ['@sucrase/jest-plugin', { jsxRuntime: 'automatic' }],
};

// These hold worklets, or Flow that Sucrase cannot read.
const babel = {
  '/(@?react-native|react-native-gesture-handler|src/(screens|components))/.*\\.[jt]sx?$':
    'babel-jest',
};

module.exports = {
  testTimeout: 30000,
  maxWorkers: '100%',
  projects: [
    {
      ...shared,
      displayName: 'unit',
      testMatch: ['<rootDir>/test/{unit,model}/**/*.test.ts'],
      transform: sucrase,
      // Jest's sandbox makes every use of a global slow.
      sandboxInjectedGlobals: ['Array', 'Map', 'Math', 'Number', 'Object'],
    },
    {
      ...shared,
      displayName: 'screens',
      testMatch: ['<rootDir>/test/screens/**/*.test.tsx'],
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      transform: { ...babel, ...sucrase },
    },
  ],
};
