const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** A directory of src/ imports only from those after it. */
const LAYERS = [
  'app',
  'components',
  'hooks',
  'navigation',
  'context',
  'messages',
  'db',
  'services',
  'domain',
  'lib',
  'constants',
];
/** The same order inside src/domain. */
const DOMAIN_LAYERS = [
  'index.ts',
  'export',
  'import',
  'reports',
  'commands',
  'queries',
  'ledger',
  'schemas',
];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

const createLayerZones = (directory, layers) =>
  layers.slice(1).map((layer, index) => ({
    target: `${directory}/${layer}`,
    from: layers.slice(0, index + 1).map((higherLayer) => `${directory}/${higherLayer}`),
  }));
const layerZones = createLayerZones('./src', LAYERS);
const domainZones = [
  ...createLayerZones('./src/domain', DOMAIN_LAYERS),
  {
    target: LAYERS.filter((layer) => layer !== 'domain').map((layer) => `./src/${layer}`),
    from: './src/domain',
    except: ['./index.ts'],
  },
  { target: './src/db/migrations/format-*', from: ['./src/domain', './src/constants'] },
];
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
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...domainZones, toolingZone] },
      ],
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
    files: ['src/{app,components,hooks,navigation,messages,db,services}/**'],
    ignores: ['src/components/ui/recycling-list.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react',
          importNames: ['createContext'],
          message: 'Contexts belong in src/context.',
        },
        {
          name: '@shopify/flash-list',
          message: 'Use RecyclingList, which guards late layout events.',
        },
      ],
    },
  },
  {
    files: ['src/hooks/**'],
    rules: {
      'no-restricted-exports': ['error', { restrictedNamedExportsPattern: '^(?!use[A-Z])' }],
    },
  },
  {
    files: ['src/domain/index.ts'],
    rules: { 'no-restricted-syntax': ['error', 'ExportAllDeclaration'] },
  },
  {
    files: TEST_FILES,
    languageOptions: { globals: globals.jest },
    rules: { 'import/no-restricted-paths': ['error', { zones: layerZones }] },
  },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
]);
