import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const TESTS = ['**/*.test.js', '**/testing/**', 'e2e/**', 'bench/**'];

const keepOut = (target, ...from) => ({ target, from, message: 'Imports point down.' });
const ABOVE_FEATURES = ['app/index.js', 'app/src/App.js', 'app/src/startup', 'app/src/navigation'];
const ABOVE_STORAGE = [...ABOVE_FEATURES, 'app/src/features', 'app/src/shared'];
const LAYERS = [
  keepOut('core', 'app', 'functions', 'dev'),
  keepOut('functions', 'app', 'dev'),
  keepOut('app', 'functions', 'dev'),
  keepOut('app/src/navigation', 'app/src/startup'),
  keepOut('app/src/features', ...ABOVE_FEATURES),
  keepOut('app/src/shared', ...ABOVE_FEATURES, 'app/src/features'),
  keepOut('app/src/storage', ...ABOVE_STORAGE),
  keepOut('app/src/services', ...ABOVE_STORAGE, 'app/src/storage'),
];

const FEATURES = readdirSync(`${import.meta.dirname}/app/src/features`).map(
  (name) => `app/src/features/${name}`,
);
const FEATURE_INDEXES = FEATURES.map((from) => ({
  from,
  except: ['./index.js'],
  target: ['dev', ...ABOVE_FEATURES, ...FEATURES.filter((other) => other !== from)],
  message: 'Import a feature through its index.',
}));

const costlyRoot = (name) => ({ name, message: 'Import the one part: the root slows start-up.' });

// Node and Chromium have these, so no test would notice. Read from the source of Hermes 250829098.
const NOT_IN_HERMES = {
  methods: 'toSorted|getOrInsert|getOrInsertComputed|toBase64|toHex|transferToFixedLength',
  iteratorHelpers: 'drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray',
  statics: {
    Array: 'fromAsync',
    Intl: '(?!Collator|DateTimeFormat|NumberFormat|getCanonicalLocales).+',
    JSON: 'rawJSON|isRawJSON',
    Map: 'groupBy',
    Math: 'f16round|sumPrecise',
    Object: 'groupBy',
    RegExp: 'escape',
    Uint8Array: 'fromBase64|fromHex',
  },
  globals: ['Buffer', 'crypto', 'FinalizationRegistry', 'Float16Array', 'Iterator', 'WebAssembly'],
};
const SYNTAX_NOT_IN_HERMES = [
  `MemberExpression[property.name=/^(${NOT_IN_HERMES.methods})$/]`,
  ...Object.entries(NOT_IN_HERMES.statics).map(
    ([object, names]) => `MemberExpression[object.name=${object}][property.name=/^(${names})$/]`,
  ),
  // Only a helper called straight on an iterator can be told from an array's method.
  `MemberExpression[property.name=/^(${NOT_IN_HERMES.iteratorHelpers})$/] > CallExpression.object` +
    '[callee.property.name=/^(entries|keys|matchAll|values)$/][callee.object.name!=Object]',
  'Literal[regex.flags=/v/]',
  'Literal[regex.pattern=/\\(\\?[ims-]+:/]',
];
const ON_NO_PHONE = 'Hermes, which runs the app on a phone, lacks this.';

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/.build', 'dev/.data', '**/*.generated.js']),
  js.configs.recommended,
  expo,
  {
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: {
      'import/resolver': {
        // Expo's own list would check an import against a module's browser twin, not the phone's.
        node: { extensions: ['.js'] },
        // This one understands aliases and the "exports" of a package.json.
        typescript: { project: `${import.meta.dirname}/app/jsconfig.json` },
      },
      'import/ignore': ['node_modules'],
    },
    rules: {
      eqeqeq: 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      // Metro bundles an import of a missing name as undefined, and Expo leaves this to TypeScript.
      'import/named': 'error',
      'import/default': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: [...LAYERS, ...FEATURE_INDEXES] },
      ],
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
  {
    files: ['app/index.js', 'app/src/**', 'core/src/**'],
    ignores: [...TESTS, '**/*.web.js', '**/picker/render.js'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...NOT_IN_HERMES.globals.map((name) => ({ name, message: ON_NO_PHONE })),
      ],
      'no-restricted-syntax': [
        'error',
        ...SYNTAX_NOT_IN_HERMES.map((selector) => ({ selector, message: ON_NO_PHONE })),
      ],
    },
  },
  { files: TESTS, rules: { 'import/no-restricted-paths': 'off' } },
  { files: ['app/**/*.test.js', 'app/src/testing/**'], languageOptions: { globals: globals.jest } },
]);
