const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'src/testing/**'];

const PACKAGE_INDEXES = [
  {
    name: '@expo/vector-icons',
    message: 'Import @expo/vector-icons/Ionicons; the index bundles every icon font.',
  },
  {
    name: '@expo-google-fonts/mukta',
    message: 'Import each weight by its path; the index bundles all weights.',
  },
];

/** Forbids production code that matches `files` to import from the named directories. */
const forbidImports = (files, directories) => ({
  files,
  ignores: TEST_FILES,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: PACKAGE_INDEXES,
        patterns: [
          {
            regex: `^(@/|\\./(src/)?(?=dev/|testing/)|(\\.\\./)+)(${['dev', 'testing', ...directories].join('|')})/`,
            message: 'Imports go app → features → shared → store → adapters, and never to dev/ or testing/.',
          },
        ],
      },
    ],
  },
});

module.exports = defineConfig([
  globalIgnores([
    'server/',
    '**/dist/',
    '**/.expo/',
    '**/android/',
    '**/ios/',
    '**/*generated*',
    'playwright-report/',
  ]),
  expoConfig,
  prettierConfig,
  {
    rules: {
      // tsc reports the same errors; these rules would parse every imported package again.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass stand-ins to createApp from dev/.' },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // Playwright's fixtures call a parameter named `use`, which is not React's hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  forbidImports(['index*.ts', 'src/app/**'], []),
  forbidImports(['src/features/**'], ['app']),
  forbidImports(['src/shared/**'], ['app', 'features']),
  forbidImports(['src/store/**'], ['app', 'features', 'shared']),
  forbidImports(['src/adapters/**'], ['app', 'features', 'store']),
]);
