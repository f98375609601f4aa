import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

const DEV_ONLY = {
  regex: '(^|/)(dev|test|e2e|bench)/',
  message: 'Shipped code must not import development or test code.',
};
const SERVER = {
  regex: '^@droplight/server|\\.\\./(server|content)/',
  message: 'The server and content/ hold every answer key.',
};
const APP = {
  regex: '^@droplight/(app|admin)|\\.\\./app/',
  message: 'Only user interfaces may import the app.',
};
const ZOD_SCHEMAS = {
  regex: '^zod$|(^@droplight/core|\\.\\.)/(contract|authoring)/',
  allowTypeImports: true,
  message: "Import types only, to keep zod out of the phone's bundle.",
};
const NATIVE_SERVICES = {
  regex: '(^\\.|services)/native/',
  message: 'Only entry points import native implementations.',
};
const NAVIGATION = {
  regex: '\\.\\./navigation/',
  allowTypeImports: true,
  message: 'Imports run navigation -> screens -> store -> services.',
};
const SCREENS = { regex: '\\.\\./screens/', message: NAVIGATION.message };
const STORE = {
  regex: '\\.\\./store/',
  message: 'Components and services must not depend on the store.',
};
const APP_RESTRICTIONS = [DEV_ONLY, SERVER, ZOD_SCHEMAS, NATIVE_SERVICES];

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.cache', 'app/android', 'app/ios', '**/test-results']),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // Redux Toolkit's documented style uses both.
      '@typescript-eslint/no-dynamic-delete': 'off',
      '@typescript-eslint/no-invalid-void-type': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['**/*.cjs', 'app/**/*.js', ...TEST_FILES],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: ['{app,admin,dev/preview}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['app/src/**'],
    ignores: ['app/src/theme/**', ...TEST_FILES],
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'document', 'window', 'localStorage', 'crypto'],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|Bricolage.*-)/i]',
          message: 'Define colors and font names in theme/.',
        },
      ],
    },
  },
  restrictImports(['core/**'], [DEV_ONLY, SERVER, APP]),
  restrictImports(['core/rules/**'], [DEV_ONLY, SERVER, APP, ZOD_SCHEMAS]),
  restrictImports(['server/src/**'], [DEV_ONLY, APP]),
  restrictImports(
    ['admin/src/**'],
    [DEV_ONLY, { ...SERVER, regex: '^@droplight/server|\\.\\./server/' }],
  ),
  restrictImports(['app/src/**'], APP_RESTRICTIONS),
  restrictImports(['app/src/screens/**'], [...APP_RESTRICTIONS, NAVIGATION]),
  restrictImports(['app/src/{store,hooks}/**'], [...APP_RESTRICTIONS, NAVIGATION, SCREENS]),
  restrictImports(
    ['app/src/{components,services}/**'],
    [...APP_RESTRICTIONS, NAVIGATION, SCREENS, STORE],
  ),
);
