import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const forbidImports = (regex, message) => ({
  'no-restricted-imports': ['error', { patterns: [{ regex, message }] }],
});

export default defineConfig(
  globalIgnores(['web/', 'data/', 'test-results/', 'mobile/dist*/', 'mobile/public/vendor/', '**/.expo/']),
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
  { files: ['mobile/**'], rules: forbidImports('^(\\.\\./)+server/', 'The app may import only rules/.') },
  { files: ['server/**'], rules: forbidImports('^(\\.\\./)+mobile/', 'The server may import only rules/.') },
  {
    files: ['rules/**'],
    ignores: ['**/*.test.js'],
    rules: forbidImports(
      '^(node:|react|expo|(\\.\\./)+(server|mobile)/)',
      'Rules are pure: no I/O and no UI.',
    ),
  },
);
