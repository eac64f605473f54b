const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**', 'playwright.config.ts'];
const PHONE_CODE = ['apps/mobile/{app,src,adapters}/**', 'packages/domain/**'];

const mobile = (...folders) => folders.map((folder) => `./apps/mobile/${folder}`);

/** `target` may not import `from`. */
const IMPORT_DIRECTION = [
  { target: './packages', from: ['./apps', './dev'] },
  { target: './apps', from: ['./dev', './e2e', './bench'] },
  { target: './apps/mobile', from: './apps/server' },
  { target: './apps/server/src', from: ['./apps/mobile', './apps/server/test'] },
  { target: mobile('app', 'src'), from: mobile('adapters', 'test') },
  { target: mobile('src', 'adapters'), from: mobile('app') },
  { target: mobile('src/store', 'src/services'), from: mobile('src/components', 'src/hooks') },
  { target: mobile('src/services'), from: mobile('src/store') },
];

const MISSING_ON_HERMES = 'Hermes may not have it.';
const SLOW_ON_ANDROID = 'Very slow on Android: fold the text once and compare plain strings.';
const BANNED_ON_PHONES = [
  { object: 'StyleSheet', property: 'absoluteFillObject', message: 'Only the web has it.' },
  { object: 'Intl', property: 'PluralRules', message: MISSING_ON_HERMES },
  { object: 'Intl', property: 'RelativeTimeFormat', message: MISSING_ON_HERMES },
  { object: 'AbortSignal', property: 'timeout', message: MISSING_ON_HERMES },
  ...['toSorted', 'toReversed', 'toSpliced', 'groupBy'].map((property) => ({
    property,
    message: MISSING_ON_HERMES,
  })),
  ...['localeCompare', 'normalize'].map((property) => ({ property, message: SLOW_ON_ANDROID })),
];

const BANNED_IMPORTS = [
  ...[
    'date-fns',
    'date-fns/locale',
    '@expo/vector-icons',
    '@expo-google-fonts/noto-serif',
    '@expo-google-fonts/plus-jakarta-sans',
  ].map((name) => ({ name, message: 'Import by subpath: the root adds megabytes.' })),
  { name: '@date-fns/tz', message: 'It needs polyfills on Hermes.' },
  {
    name: 'zustand/middleware',
    importNames: ['persist'],
    message: 'After a failed read it overwrites what was saved.',
  },
  { name: 'react-native', importNames: ['Alert'], message: 'Use the in-app dialog.' },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'apps/mobile/{android,ios}', 'test-results']),
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    rules: {
      // TypeScript checks these, and they parse every imported library.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          pathGroups: [
            { pattern: '@sorte-perto/**', group: 'external' },
            { pattern: '@/**', group: 'internal' },
          ],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parser: typescript.parser },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_DIRECTION }],
    },
  },
  {
    files: PHONE_CODE,
    ignores: TESTS,
    rules: {
      'no-restricted-properties': ['error', ...BANNED_ON_PHONES],
      'no-restricted-imports': ['error', { paths: BANNED_IMPORTS }],
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Entries pick services.' }],
    },
  },
  {
    files: PHONE_CODE,
    ignores: [...TESTS, 'apps/mobile/src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\(|white$|black$)/i]',
          message: 'Colours belong in the theme.',
        },
      ],
    },
  },
]);
