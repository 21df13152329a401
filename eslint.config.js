import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import { HERMES_RULES, PHONE_SYNTAX_RESTRICTIONS } from './scripts/phoneLintRules.js';

const APP_LAYERS = ['app', 'components', 'services', 'db', 'domain'];
const PRODUCTION_DIRECTORIES = [...APP_LAYERS, 'styles', 'locales', 'server'];
const TOOLING_DIRECTORIES = ['dev', 'e2e', 'bench', 'test', 'scripts'];
const TEST_FILES = ['**/test/**', '**/__tests__/**'];

const createZone = (target, sources) => ({ target: `./${target}`, from: sources.map((source) => `./${source}`) });

// Each layer imports only the layers after it in APP_LAYERS; the server imports only the domain.
const importZones = [
  ...APP_LAYERS.map((layer, index) => createZone(layer, [...APP_LAYERS.slice(0, index), 'server'])),
  createZone('server', ['app', 'components', 'services', 'db', 'styles', 'locales']),
  ...PRODUCTION_DIRECTORIES.map((directory) => createZone(directory, TOOLING_DIRECTORIES)),
];

export default defineConfig([
  { ignores: ['dist/', 'dist-native/', '.expo/', 'test-results/', 'playwright-report/', '**/node_modules/'] },
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      'no-empty': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
      // These three parse every imported package, and misreport CommonJS packages that Node imports by default export.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['server/**', '*.config.js', ...TOOLING_DIRECTORIES.map((directory) => `${directory}/**`), ...TEST_FILES],
    languageOptions: { globals: globals.node },
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  { files: ['**/__tests__/**', 'test/app/**'], languageOptions: { globals: globals.jest } },
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  {
    files: ['e2e/*.spec.js'],
    rules: { 'no-restricted-properties': ['error', { property: 'reload', message: 'Use reloadPage.' }] },
  },
  {
    files: PRODUCTION_DIRECTORIES.map((directory) => `${directory}/**`),
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { zones: importZones }] },
  },
  {
    files: [...APP_LAYERS, 'styles'].map((directory) => `${directory}/**`),
    ignores: [...TEST_FILES, 'services/device/browser/**'],
    rules: { ...HERMES_RULES, 'no-restricted-syntax': ['error', ...PHONE_SYNTAX_RESTRICTIONS] },
  },
  {
    files: ['app/**', 'components/**'],
    ignores: [...TEST_FILES, 'components/ui/{Overlay,KeyboardArea}.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Modal', 'KeyboardAvoidingView'],
          message: 'Use Overlay or KeyboardArea.',
        },
      ],
    },
  },
  {
    files: ['domain/**', 'db/**', 'services/sync/**', 'services/api/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', '@react-*', 'expo', 'expo-*', 'node:*'] }],
    },
  },
  {
    files: ['domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        ...PHONE_SYNTAX_RESTRICTIONS,
        { selector: "NewExpression[callee.name='Date'][arguments.length=0]", message: 'Take the time as a parameter.' },
        {
          selector: "MemberExpression[object.name='Date'][property.name='now']",
          message: 'Take the time as a parameter.',
        },
      ],
    },
  },
  {
    files: ['app/**', 'components/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        ...PHONE_SYNTAX_RESTRICTIONS,
        { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Use a colour token from styles/.' },
      ],
    },
  },
]);
