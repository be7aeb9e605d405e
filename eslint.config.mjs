import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import simpleImportSort from 'eslint-plugin-simple-import-sort';
import tailwindcss from 'eslint-plugin-tailwindcss';

import { hermesRestrictions } from './eslint/hermes.mjs';
import { layerRestrictions } from './eslint/layers.mjs';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'coverage', '**/*-env.d.ts']),
  expoConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'max-params': ['error', 3],
      'no-nested-ternary': 'error',
      'simple-import-sort/exports': 'error',
      'simple-import-sort/imports': 'error',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['tailwind.config.ts'],
    // nativewind/preset has no type declarations to import.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**/*.tsx'],
    ignores: TEST_FILES,
    plugins: { i18next, tailwindcss },
    settings: { tailwindcss: { callees: ['cn', 'tv'] } },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          callees: { exclude: ['.*'] },
          'jsx-attributes': {
            include: ['.*[lL]abel', '.*[tT]itle', '.*[hH]int', 'message', 'placeholder'],
          },
        },
      ],
      'tailwindcss/classnames-order': 'error',
      'tailwindcss/no-custom-classname': 'error',
    },
  },
  { files: ['src/**'], ignores: TEST_FILES, rules: hermesRestrictions },
  ...layerRestrictions.map((restriction) => ({ ...restriction, ignores: TEST_FILES })),
]);
