import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const TESTS = ['**/*.test.js', '**/testing/**', 'e2e/**', 'bench/**'];

const keepOut = (target, ...from) => ({ target, from, message: 'Imports point down.' });
const LAYERS = [
  keepOut('core', 'app', 'functions', 'dev'),
  keepOut('functions', 'app', 'dev'),
  keepOut('app', 'functions', 'dev'),
  keepOut('app/src/features', 'app/src/navigation'),
  keepOut('app/src/shared', 'app/src/navigation', 'app/src/features'),
  keepOut('app/src/storage', 'app/src/navigation', 'app/src/features', 'app/src/shared'),
  keepOut('app/src/services', 'app/src/navigation', 'app/src/features', 'app/src/shared'),
];

const costlyRoot = (name) => ({ name, message: 'Import the one part: the root slows start-up.' });

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/.build', 'dev/.data', '**/*.generated.js']),
  js.configs.recommended,
  expo,
  {
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    // This resolver is the one that understands the "exports" of a package.json.
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: LAYERS }],
      'no-restricted-imports': [
        'error',
        costlyRoot('lucide-react-native'),
        costlyRoot('@gluestack-ui/themed'),
      ],
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['core/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: ['node:*', 'react*', 'expo*', 'firebase*'], message: 'Core is pure.' },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Core is handed the time.' },
        { object: 'Math', property: 'random', message: 'Core gives the same answer every time.' },
      ],
    },
  },
  { files: TESTS, rules: { 'import/no-restricted-paths': 'off' } },
  { files: ['app/**/*.test.js', 'app/testing/**'], languageOptions: { globals: globals.jest } },
]);
