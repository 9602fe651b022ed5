import { readdirSync } from 'node:fs';

import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import { configs as typescriptConfigs } from 'typescript-eslint';

const APP_SOURCE = './apps/mobile/src';
const TEST_FILES = [
  '**/*.test.{ts,tsx}',
  'apps/mobile/test/**',
  'apps/mobile/{e2e,bench}/**',
  'apps/mobile/playwright.config.ts',
];
const PRODUCTION_FILES = ['apps/mobile/index.ts', 'apps/mobile/src/**', 'packages/core/src/**'];

/** A layer imports only from the layers after it. */
const LAYERS = ['navigation', 'features', 'components', 'services', 'locales', 'theme'];
const FEATURES = readdirSync(new URL(`${APP_SOURCE}/features`, import.meta.url));

const IMPORT_ZONES = [
  ...LAYERS.map((layer, index) => ({
    target: `${APP_SOURCE}/${layer}`,
    from: [`${APP_SOURCE}/App.tsx`, ...LAYERS.slice(0, index).map((upperLayer) => `${APP_SOURCE}/${upperLayer}`)],
    message: `Imports point one way: ${LAYERS.join(' -> ')}.`,
  })),
  ...FEATURES.map((feature) => ({
    target: `${APP_SOURCE}/features/${feature}`,
    from: `${APP_SOURCE}/features`,
    except: [`./${feature}`],
    message: 'Features do not import each other.',
  })),
  {
    target: ['App.tsx', 'navigation', 'features', 'components'].map((name) => `${APP_SOURCE}/${name}`),
    from: `${APP_SOURCE}/services/device`,
    message: 'Only entries create device services.',
  },
  {
    target: [APP_SOURCE, './apps/mobile/index.ts'],
    from: ['./apps/mobile/dev', './apps/mobile/test', './packages/content'],
  },
  { target: './packages/core', from: ['./apps', './packages/content'] },
];

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator'];
const BROWSER_GLOBALS = ['window', 'document', 'self', 'global', 'globalThis', '__DEV__'];
const NETWORK_IMPORTS = {
  group: ['expo/fetch', 'axios', 'expo-updates', 'expo-network', 'react-native-webview'],
  message: 'The app makes no network request.',
};

export default defineConfig([
  globalIgnores(['**/.expo/', '**/dist/', 'apps/mobile/{android,ios,assets/generated}/']),
  expoConfig,
  {
    settings: { react: { version: '19.2' } },
    rules: {
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', ['external', 'internal'], 'parent', 'sibling'],
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptConfigs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      // TypeScript checks these, and the import plugin would parse every dependency to repeat it.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: TEST_FILES,
    extends: [typescriptConfigs.disableTypeChecked],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: IMPORT_ZONES }],
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_IMPORTS.message })),
        ...BROWSER_GLOBALS.map((name) => ({ name, message: 'Browser and development code belongs in dev/.' })),
      ],
      'no-restricted-imports': ['error', { patterns: [NETWORK_IMPORTS] }],
      'no-restricted-properties': ['error', { object: 'Intl', property: 'Segmenter', message: 'Hermes lacks it.' }],
    },
  },
  {
    files: ['apps/mobile/src/**'],
    ignores: [...TEST_FILES, 'apps/mobile/src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Colours belong in the theme.' },
      ],
    },
  },
  {
    files: ['packages/core/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            NETWORK_IMPORTS,
            { group: ['node:*', 'react*', 'expo*'], message: 'The core package is pure TypeScript.' },
          ],
        },
      ],
    },
  },
]);
