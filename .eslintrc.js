const base = ['ports', 'model', 'lib'];

/** What each topic may import. It names only topics above it, so there is no cycle. */
const topicImports = {
  movies: base,
  storage: ['movies/movieId.ts', 'people/identity.ts', ...base],
  library: ['movies', ...base],
  people: ['library', 'movies', ...base],
  map: ['people', ...base],
  recommend: ['people', 'library', 'movies', ...base],
  exchange: ['people', 'library', 'movies', ...base],
  files: ['exchange', 'people', 'library', 'storage', 'movies', ...base],
};
const topics = Object.keys(topicImports);

/** What each folder of src/ may import, besides itself. */
const mayImport = {
  navigation: ['screens', 'stores', 'components', 'theme', 'lib'],
  screens: [
    'navigation/routes.ts',
    'stores',
    'components',
    'theme',
    ...topics,
    ...base,
  ],
  stores: [...topics, ...base],
  components: ['theme', 'model', 'lib'],
  theme: [],
  native: ['exchange/bluetooth', 'theme', ...base],
  ...topicImports,
  'exchange/bluetooth': ['ports', 'lib'],
  'exchange/channel': ['people/identity.ts', ...base],
  ports: ['model', 'lib'],
  model: ['lib'],
  lib: [],
};

const notInHermes = 'Hermes, the engine on phones, does not have it.';

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['dist/', '!.eslintrc.js'],
  settings: {
    'import/ignore': ['node_modules'],
    'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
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
        'import/no-cycle': [
          'error',
          { ignoreExternal: true, disableScc: true },
        ],
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              { target: '.', from: ['test', 'dev', 'bench', 'scripts'] },
              { target: 'src/files/import', from: 'src/files/backup' },
              { target: 'src/files/backup', from: 'src/files/import' },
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
            name: 'react-native',
            importNames: ['Pressable', 'Switch', 'TouchableOpacity'],
            message: 'Build on Tappable, which guards against stray taps.',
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
      files: ['lib', 'model', ...topics].map(name => `src/${name}/**`),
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
