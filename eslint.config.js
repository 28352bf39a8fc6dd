const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** The directories of src/ that each directory may import, besides itself. */
const ALLOWED_IMPORTS = {
  domain: [],
  analysis: ['domain'],
  services: ['domain'],
  theme: ['domain'],
  i18n: ['domain'],
  database: ['domain', 'services'],
  platform: ['domain', 'services'],
  actions: ['domain', 'analysis', 'database', 'services', 'i18n'],
  components: ['domain', 'services', 'theme', 'i18n'],
  hooks: [
    'domain',
    'analysis',
    'database',
    'services',
    'i18n',
    'actions',
    'components',
    'navigation',
  ],
  screens: [
    'domain',
    'analysis',
    'services',
    'theme',
    'i18n',
    'actions',
    'components',
    'hooks',
    'navigation',
  ],
  navigation: ['domain', 'services', 'theme', 'i18n', 'components', 'hooks', 'screens'],
};

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
    target: `./src/${directory}`,
    from: './src',
    except: [directory, ...allowedDirectories].map((name) => `./${name}`),
  })),
  { target: ['./src/App.tsx', './src/shell'], from: './src/platform' },
  { target: './src', from: ['./dev', './test', './scripts'] },
  { target: './src/!(platform)/**', from: './modules' },
];

const propertiesMissingInHermes = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Array', property: 'fromAsync' },
  ...['RelativeTimeFormat', 'DisplayNames', 'ListFormat', 'Segmenter', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  globalIgnores([
    'ios',
    'android',
    'dist',
    'build',
    'dev/dist',
    'dev/public',
    '**/.expo',
    'src/database/migrations',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // An async function turns a synchronous library error into the rejection that a service promises.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    // TypeScript reports these, and the rules parse every imported package.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'fetch'],
      'no-restricted-properties': ['error', ...propertiesMissingInHermes],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: ['lucide-react-native', '@expo-google-fonts/inter', 'es-toolkit'].map((name) => ({
            name,
            allowTypeImports: true,
            message: 'Import a subpath: Metro bundles everything that the index exports.',
          })),
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
]);
