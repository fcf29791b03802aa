const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

const TYPESCRIPT = ['**/*.{ts,tsx,mts}'];
const TESTS = ['**/*.test.ts', '**/*.test-support.ts', 'tests/**', 'e2e/**'];
const APP = ['src/**', 'index.ts'];

/** The folders of src, top first. Imports point down this list and never up. */
const LAYERS = [
  ['App.tsx', 'navigation'],
  ['screens'],
  ['components'],
  ['stores'],
  ['services'],
  ['rules'],
  ['constants', 'types'],
].map((layer) => layer.map((name) => `./src/${name}`));

const UPWARD_IMPORTS = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports point down the layers and never up.',
}));

const TOOLING_IMPORTS = {
  target: './src',
  from: ['./scripts', './tests', './e2e'],
  message: 'The app must not import its tooling.',
};

const DEVICE_IMPORTS = {
  regex: '^(expo-(sqlite|audio|notifications|iap)|@react-native-community/netinfo)(/|$)',
  message: 'Only src/services touches the device.',
};

const IMPURE_IMPORTS = {
  regex: '^@?(react|expo|zustand)|sqlite',
  message: 'The rules are pure: no React, Expo or SQL.',
};

/** @type {(message: string, selectors: string[]) => { selector: string, message: string }[]} */
const refuse = (message, selectors) => selectors.map((selector) => ({ selector, message }));

// Node and Chromium have all of these, so no test would notice them.
const NOT_IN_HERMES = refuse('Hermes, the engine on phones, lacks this.', [
  'Literal[regex.flags=/v/]',
  ':matches(NewExpression, CallExpression)[callee.name="RegExp"][arguments.1.value=/v/]',
  'MemberExpression[object.name="Intl"][property.name=/^(Segmenter|PluralRules|RelativeTimeFormat|ListFormat|DisplayNames)$/]',
  'MemberExpression[property.name=/^(toSorted|toReversed|toSpliced)$/]',
  'CallExpression[callee.property.name="with"][arguments.length=2]',
  'MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]',
]);

const COLOUR = String.raw`/#([\da-f]{3,4}|[\da-f]{6}|[\da-f]{8})\b|\b(rgb|hsl)a?\(/i`;
const COLOUR_KEY = '/(^c|C)olor$|^(fill|stroke)$/';
const COLOUR_NAME = '/^(white|black|gr[ae]y|red|green|blue|yellow|orange|purple|pink)$/';
const COLOUR_LITERALS = refuse('Take colours from src/constants/theme.ts.', [
  `Literal[value=${COLOUR}]`,
  `TemplateElement[value.raw=${COLOUR}]`,
  `:matches(Property[key.name=${COLOUR_KEY}], JSXAttribute[name.name=${COLOUR_KEY}]) Literal[value=${COLOUR_NAME}]`,
]);

const CLOCK_READS = refuse('The rules never read the clock: take the time as a parameter.', [
  'MemberExpression[object.name=/^(Date|performance)$/][property.name="now"]',
  'NewExpression[callee.name="Date"][arguments.length=0]',
  'CallExpression[callee.name="Date"]',
  'CallExpression[callee.name="dayjs"][arguments.length=0]',
]);

module.exports = defineConfig([
  globalIgnores(['.cache', '.expo', 'android', 'assets', 'dist', 'ios']),
  expo,
  {
    rules: {
      // These parse every imported package to learn its exports, which is slow and which tsc does already.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: TYPESCRIPT,
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: TYPESCRIPT,
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-explicit-any': 'off' } },
  // Playwright's fixtures call a function named `use`, which is not React's.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  // Its packages are installed only by `npm run speech`.
  { files: ['scripts/speech/**'], rules: { 'import/no-unresolved': 'off' } },

  { files: APP, rules: { 'no-console': 'error' } },
  {
    files: APP,
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...UPWARD_IMPORTS, TOOLING_IMPORTS] },
      ],
      'no-restricted-imports': ['error', { patterns: [DEVICE_IMPORTS] }],
      'no-restricted-syntax': ['error', ...NOT_IN_HERMES, ...COLOUR_LITERALS],
    },
  },
  { files: ['src/services/**'], rules: { 'no-restricted-imports': 'off' } },
  { files: ['src/constants/theme.ts'], rules: { 'no-restricted-syntax': ['error', ...NOT_IN_HERMES] } },
  {
    files: ['src/rules/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: [IMPURE_IMPORTS] }],
      'no-restricted-syntax': ['error', ...NOT_IN_HERMES, ...COLOUR_LITERALS, ...CLOCK_READS],
    },
  },
]);
