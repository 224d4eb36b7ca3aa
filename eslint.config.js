const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const DATA_FEATURES = [
  'catalog',
  'sync',
  'bookmarks',
  'notes',
  'history',
  'progress',
  'preferences',
];

const IMPORT_ZONES = [
  {
    target: ['./src', './index.tsx'],
    from: ['./dev', './server', './e2e', './bench', './content'],
  },
  { target: ['./src/lib', './src/constants'], from: ['./src/components', './src/context'] },
  {
    target: ['./src/lib', './src/constants', './src/components', './src/context', './src/hooks'],
    from: './src/features',
  },
  { target: './src/!(app)/**', from: './src/app' },
  {
    target: DATA_FEATURES.map(name => `./src/features/${name}`),
    from: './src/features',
    except: DATA_FEATURES.map(name => `./${name}`),
    message: 'A data feature must not import a screen feature.',
  },
];

const APIS_MISSING_FROM_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'Segmenter' },
];

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', 'android', 'ios', 'src/lib/api/generated.ts']),
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    extends: [typescriptEslint.configs.recommended],
    settings: { 'import/resolver': { typescript: true } },
    rules: { '@typescript-eslint/consistent-type-imports': 'error' },
  },
  {
    files: ['src/**', 'index.tsx'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-restricted-properties': [
        'error',
        ...APIS_MISSING_FROM_HERMES.map(api => ({ ...api, message: 'Hermes lacks this API.' })),
      ],
    },
  },
  {
    files: ['src/lib/**'],
    rules: { 'no-restricted-imports': ['error', 'react', 'react-native'] },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
