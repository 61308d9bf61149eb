import { builtinModules } from 'node:module';
import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const LOADING_CALL = ':matches(ImportExpression, CallExpression[callee.name="require"])';
const SERVER = String.raw`(\.\./)+server(/|$)|cafe-deals/server`;
const MOBILE = String.raw`(\.\./)+mobile(/|$)|cafe-deals-mobile`;
const IO_AND_UI = `node:|(${builtinModules.join('|')})$|@?react|@?expo`;

/** Refuses modules whose names begin with one of `patterns`, however they are loaded. */
function forbidImports(patterns, message) {
  const regex = `^(${patterns.join('|')})`;
  // A selector's pattern ends at the first slash.
  const name = `/${regex.replaceAll('/', String.raw`\x2F`)}/`;
  return {
    'no-restricted-imports': ['error', { patterns: [{ regex, message }] }],
    'no-restricted-syntax': [
      'error',
      { selector: `${LOADING_CALL} > Literal[value=${name}]`, message },
      { selector: `${LOADING_CALL} > TemplateLiteral[quasis.0.value.cooked=${name}]`, message },
    ],
  };
}

export default defineConfig(
  globalIgnores([
    'web/',
    'data/',
    'test-results/',
    'playwright-report/',
    'coverage/',
    'mobile/dist*/',
    'mobile/public/vendor/',
    '**/.expo/',
  ]),
  js.configs.recommended,
  { files: ['mobile/**'], extends: [expo] },
  { ignores: ['mobile/**', 'rules/**'], languageOptions: { globals: globals.node } },
  { files: ['mobile/*.config.js'], languageOptions: { globals: globals.node } },
  { files: ['e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  { files: ['mobile/**/*.test.js', 'mobile/testing/**'], languageOptions: { globals: globals.jest } },
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'max-lines': ['error', { max: 320, skipBlankLines: true }],
    },
  },

  // mobile/ and server/ import rules/, and never each other.
  { files: ['mobile/**'], rules: forbidImports([SERVER], 'The app may import only rules/.') },
  { files: ['server/**'], rules: forbidImports([MOBILE], 'The server may import only rules/.') },
  {
    files: ['rules/**'],
    ignores: ['**/*.test.js'],
    rules: forbidImports([SERVER, MOBILE, IO_AND_UI], 'Rules are pure: no I/O and no UI.'),
  },
);
