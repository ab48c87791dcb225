import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import { readdirSync } from 'node:fs';
import typescript from 'typescript-eslint';

const foldersIn = (path) =>
  readdirSync(path, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => name);

/** Another area reaches this one only through its index. */
const sealed = (parent) =>
  foldersIn(parent).map((area) => ({
    target: `${parent}/${area}`,
    from: parent,
    except: [area, ...foldersIn(parent).map((other) => `${other}/index.ts`)],
  }));

const [server, app] = ['apps/server/src', 'apps/app/src'];

const zones = [
  { target: 'packages', from: 'apps' },
  { target: 'packages/rules', from: 'packages/contract' },
  { target: server, from: ['apps/app', 'apps/server/dev', 'apps/server/test'] },
  { target: `${server}/platform`, from: [`${server}/pipeline`, `${server}/modules`, 'packages/contract'] },
  { target: `${server}/pipeline`, from: `${server}/modules` },
  { target: [app, 'apps/app/index.tsx'], from: ['apps/server', 'apps/app/dev', 'apps/app/test'] },
  { target: `${app}/ui`, from: [`${app}/data`, `${app}/services`, `${app}/features`, 'packages/contract'] },
  { target: [`${app}/data`, `${app}/services`], from: `${app}/features` },
  ...sealed(`${server}/modules`),
  ...sealed(`${app}/features`),
];

/** Metro would put the whole of these in the web's first screen. */
const tooLarge = [
  { name: 'lucide-react-native', message: 'Import each icon by its own path.' },
  { name: '@shopify/flash-list', message: 'Use LongList.' },
  { name: 'zod', message: 'Declare the schema in the contract.' },
  { name: '@cloud-hr/contract', message: 'Use api from #data.' },
  { name: '@cloud-hr/contract/core', importNames: ['field'], message: 'Use asDate, asPeriod or useValidInput.' },
];

export default defineConfig(
  { ignores: ['**/dist', '**/.expo', '**/public', '.data', 'test-results'] },
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{apps,packages}/*/src/**', 'apps/app/index.tsx'],
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver({ project: 'tsconfig.base.json' })],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones }],
    },
  },
  {
    files: ['apps/app/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: [`${app}/**`],
    ignores: ['**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'navigator',
        'location',
        'localStorage',
        'indexedDB',
        'crypto',
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: tooLarge.map((path) => ({ ...path, allowTypeImports: true })) },
      ],
    },
  },
);
