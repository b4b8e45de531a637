const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// Imports run one way: each layer may use only those after it.
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['providers'],
  ['store', 'services'],
  ['lib'],
  ['device'],
];

const layerZones = LAYERS.flatMap((layer, index) =>
  LAYERS.slice(0, index)
    .flat()
    .map((higherDirectory) => ({
      target: layer.map((directory) => `./src/${directory}`),
      from: `./src/${higherDirectory}`,
    })),
);

module.exports = defineConfig([
  globalIgnores([
    'output',
    'server/.venv',
    'dev/preview/dist',
    'dev/preview/public/generated',
    '**/.expo',
    '**/*.generated.ts',
    'ios',
    'android',
  ]),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@{,tests}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
      // tsc checks these, and much faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  // These run in Node.js, where nothing inlines environment variables.
  {
    files: ['*.config.ts', 'dev/*.{ts,mts}', 'bench/**', 'e2e/**'],
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['src/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './src', from: ['./dev', './tests', './e2e'] },
            {
              target: ['./src/*.tsx', './src/!(device)/**'],
              from: './src/device/native',
              message: 'Only index.tsx imports the native adapters.',
            },
          ],
        },
      ],
    },
  },
]);
