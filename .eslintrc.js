const { readdirSync } = require('node:fs');

const roles = [
  'navigation',
  'screens',
  'stores',
  'components',
  'theme',
  'native',
  'ports',
  'lib',
];
const topics = readdirSync(`${__dirname}/src`).filter(
  name => !roles.includes(name),
);

/** What each folder of src/ may import, besides itself. */
const mayImport = {
  navigation: ['screens', 'stores', 'components', 'theme', 'lib'],
  screens: [
    'navigation/routes.ts',
    'stores',
    'components',
    'theme',
    ...topics,
    'ports',
    'lib',
  ],
  stores: [...topics, 'ports', 'lib'],
  components: ['theme', 'model', 'lib'],
  theme: [],
  native: ['exchange/bluetooth', 'theme', 'ports', 'model', 'lib'],
  ...Object.fromEntries(
    topics.map(name => [name, [...topics, 'ports', 'lib']]),
  ),
  ports: ['model', 'lib'],
  lib: [],
};

const notInHermes = 'Hermes, the engine on phones, does not have it.';

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['dist/', '!.eslintrc.js'],
  settings: {
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
  },
  rules: {
    'no-bitwise': 'off',
  },
  overrides: [
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    {
      files: ['index.js', 'App.tsx', 'src/**'],
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              { target: '.', from: ['test', 'dev', 'bench', 'scripts'] },
              { target: 'App.tsx', from: 'src/native' },
              ...Object.entries(mayImport).map(([name, allowed]) => ({
                target: `src/${name}`,
                from: 'src',
                except: [...new Set([name, ...allowed])],
              })),
            ],
          },
        ],
        'no-restricted-imports': [
          'error',
          {
            name: '@react-native-async-storage/async-storage',
            importNames: ['default'],
            message: 'Its setMany is not atomic. Use createAsyncStorage.',
          },
          {
            name: 'lucide-react-native',
            message: 'Import lucide-react-native/icons/NAME, not every icon.',
          },
          {
            name: 'date-fns',
            message: 'Import date-fns/NAME: Metro keeps whatever is imported.',
          },
          {
            name: 'date-fns/parse',
            message: 'It throws on the Hermes VM that the tests run on.',
          },
          {
            name: '@noble/ciphers/utils.js',
            importNames: ['bytesToUtf8'],
            message: 'It needs TextDecoder, which Hermes does not have.',
          },
        ],
        'no-restricted-globals': [
          'error',
          ...[
            'Buffer',
            'crypto',
            'SharedArrayBuffer',
            'structuredClone',
            'TextDecoder',
            'WebAssembly',
          ].map(name => ({ name, message: notInHermes })),
        ],
        'no-restricted-properties': [
          'error',
          ...[
            { property: 'toSorted' },
            { object: 'Object', property: 'groupBy' },
            { object: 'Map', property: 'groupBy' },
            { object: 'Uint8Array', property: 'fromBase64' },
            { object: 'Intl', property: 'ListFormat' },
            { object: 'Intl', property: 'PluralRules' },
            { object: 'Intl', property: 'RelativeTimeFormat' },
            { object: 'Intl', property: 'Segmenter' },
          ].map(entry => ({ ...entry, message: notInHermes })),
        ],
      },
    },
    {
      files: ['lib', ...topics].map(name => `src/${name}/**`),
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector: 'ImportDeclaration[source.value=/^(@?react|zustand)/]',
            message: 'Topic folders are plain TypeScript.',
          },
        ],
      },
    },
    {
      files: ['test/unit/**', 'test/screens/**'],
      rules: {
        'jest/expect-expect': [
          'error',
          { assertFunctionNames: ['expect*', 'fc.assert'] },
        ],
      },
    },
  ],
};
