const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const JEST_FILES = ['**/__tests__/**', 'test/**'];
const TEST_FILES = [...JEST_FILES, 'e2e/**'];
const JEST_GLOBALS = [
  'afterAll',
  'afterEach',
  'beforeAll',
  'beforeEach',
  'describe',
  'expect',
  'jest',
  'test',
];
const SHARED_LAYER = ['./src/components', './src/services', './src/stores', './src/device'];

module.exports = defineConfig([
  { ignores: ['server/', '**/dist/', '**/.expo/', 'output/', '**/*.generated.ts'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      // TypeScript already checks these, and they are slow.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['index.tsx', '{app,src}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./index.tsx', './app', './src'], from: ['./dev', './server', './test'] },
            { target: './src', from: './app' },
            { target: SHARED_LAYER, from: './src/features' },
            {
              target: ['./src/constants', './src/utils'],
              from: ['./src/features', ...SHARED_LAYER],
            },
          ],
        },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import each icon from lucide-react-native/icons/<name>; the index adds 2 MB.',
        },
      ],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // Tests are not type-checked, so ESLint reports their undefined names.
  {
    files: TEST_FILES,
    // The browser's `screen` and `name` would hide a missing import or variable.
    languageOptions: { globals: { Buffer: 'readonly', screen: 'off', name: 'off' } },
    rules: { 'no-undef': 'error' },
  },
  {
    files: JEST_FILES,
    languageOptions: {
      globals: Object.fromEntries(JEST_GLOBALS.map((name) => [name, 'readonly'])),
    },
  },
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
