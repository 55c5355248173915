const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** A directory of src/ imports only from those after it. */
const LAYERS = [
  'app',
  'components',
  'hooks',
  'context',
  'wording',
  'forms',
  'db',
  'services',
  'domain',
  'lib',
  'constants',
];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((higherLayer) => `./src/${higherLayer}`),
}));
const toolingZone = { target: ['./src', './index.ts'], from: ['./dev', './e2e', './bench'] };

const HERMES_MISSING_APIS = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
  ...['randomUUID', 'getRandomValues'].map((property) => ({ object: 'crypto', property })),
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((api) => ({ ...api, message: 'Hermes does not implement this API.' }));

const NETWORK_MESSAGE = 'The app makes no network requests.';

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results', '**/expo-env.d.ts']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, toolingZone] }],
    },
  },
  {
    files: ['index.ts', 'src/**'],
    rules: {
      'no-restricted-properties': ['error', ...HERMES_MISSING_APIS],
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
          name,
          message: NETWORK_MESSAGE,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Identifier[name=/PushToken|TopicAsync$|AutoServerRegistration/]',
          message: NETWORK_MESSAGE,
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/{domain,lib,constants}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(react|@?expo|zustand)', message: 'This layer must load in plain Node.' },
          ],
        },
      ],
    },
  },
  {
    files: TEST_FILES,
    languageOptions: { globals: globals.jest },
    rules: { 'import/no-restricted-paths': ['error', { zones: layerZones }] },
  },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
]);
