import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import { defineConfig } from 'eslint/config';
import tseslint from 'typescript-eslint';

const NODE_GLOBALS = Object.fromEntries(
  Object.getOwnPropertyNames(globalThis).map((name) => [name, 'readonly']),
);

function restrictImports(...patterns) {
  const nonProductionCode = {
    group: ['**/dev/**', '**/test/**'],
    message: 'Production code must not import from dev/ or test/.',
  };
  return { 'no-restricted-imports': ['error', { patterns: [nonProductionCode, ...patterns] }] };
}

const routeFiles = { group: ['**/*routes.js'], message: 'Only src/routes.ts imports routes.' };
const serviceFiles = { group: ['**/*service.js'], message: 'A table must not import a service.' };
const tableFiles = { group: ['**/table.js'], message: 'A route reaches tables through a service.' };

export default defineConfig(
  { ignores: ['dist', '.data'] },
  js.configs.recommended,
  tseslint.configs.strict,
  {
    files: ['{src,dev,benchmarks}/**/*.ts'],
    ignores: ['**/*.test.ts'],
    plugins: { import: importPlugin },
    settings: {
      'import/resolver': { typescript: true },
      'import/parsers': { '@typescript-eslint/parser': ['.ts'] },
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  // Tests are not type-checked, so ESLint reports their undefined names.
  {
    files: ['**/*.test.ts', 'test/**/*.ts'],
    languageOptions: { globals: NODE_GLOBALS },
    rules: { 'no-undef': 'error' },
  },
  { files: ['src/**'], ignores: ['**/*.test.ts'], rules: restrictImports() },
  { files: ['src/modules/**'], ignores: ['**/*.test.ts'], rules: restrictImports(routeFiles) },
  { files: ['src/modules/**/*routes.ts'], rules: restrictImports(tableFiles) },
  { files: ['src/modules/**/table.ts'], rules: restrictImports(routeFiles, serviceFiles) },
);
