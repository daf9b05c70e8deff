import javascript from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { join } from 'node:path';
import typescript from 'typescript-eslint';
import { listDirectoryCycles } from './scripts/list-directory-cycles.js';

const SERVER_SOURCES = [
  'packages/**/*.ts',
  'apps/server/**/*.ts',
  'dev/server/**/*.ts',
  'scripts/**/*.ts',
  'bench/**/*.ts',
];
const MOBILE_SOURCES = ['apps/mobile/**/*.{ts,tsx}', 'dev/mobile/**/*.{ts,tsx}'];

/** Imports point one way: dev, test, bench and scripts → apps → packages/domain. */
const IMPORT_BOUNDARIES = [
  { target: './packages', from: ['./apps', './dev', './test', './bench', './scripts'] },
  { target: './apps', from: ['./dev', './test', './bench', './scripts'] },
  { target: './dev', from: ['./test', './bench'] },
  { target: './apps/server', from: './apps/mobile' },
  { target: './apps/mobile', from: './apps/server' },
  { target: ['adapters', 'db'].map((name) => `./apps/server/src/${name}`), from: './apps/server/src/modules' },
  {
    target: ['api', 'i18n', 'platform', 'state', 'ui'].map((name) => `./apps/mobile/src/${name}`),
    from: './apps/mobile/src/features',
  },
  ...['apps/server/src/modules', 'apps/mobile/src/features'].flatMap((path) =>
    listDirectoryCycles(join(import.meta.dirname, path)),
  ),
];

const BUNDLE_RESTRICTIONS = [
  { regex: '^lucide-react-native$', allowTypeImports: true, message: 'Import lucide-react-native/icons/<name>.' },
  { regex: '^@superapp/domain/contract/', allowTypeImports: true, message: 'A value import would bundle TypeBox.' },
];
const DEVICE_LIBRARY_RESTRICTION = {
  regex:
    '^(expo-(?!image$|status-bar$)|react-native-maps|maplibre-gl|@sentry/|@react-native-(async-storage|community)/)',
  message: 'Only src/platform imports device libraries. Use useServices().',
};
const VIEW_SELECTOR = 'JSXElement:not([openingElement.name.name=/(Text|Heading)$/])';
const SCREEN_SYNTAX_RESTRICTIONS = [
  { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Use a colour token from ui/theme.ts.' },
  {
    selector: `${VIEW_SELECTOR} > JSXText[value=/\\S|^ +$/], ${VIEW_SELECTOR} > JSXExpressionContainer > :matches(Literal, TemplateLiteral)`,
    message: 'React Native accepts a string, even a space, only inside Text.',
  },
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/generated', '**/test-results']),
  javascript.configs.recommended,
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.base.json' } } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_BOUNDARIES }],
      'import/no-cycle': ['error', { ignoreExternal: true, allowUnsafeDynamicCyclicDependency: true }],
      // The type checker and the test runners report these, and the rules parse every dependency.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescript.configs.recommended.map((config) => config.rules)),
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      // A TypeBox schema and its static type share one name.
      '@typescript-eslint/no-redeclare': 'off',
    },
  },
  { files: SERVER_SOURCES, languageOptions: { parserOptions: { project: 'tsconfig.server.json' } } },
  { files: MOBILE_SOURCES, languageOptions: { parserOptions: { project: 'tsconfig.mobile.json' } } },
  {
    files: [...SERVER_SOURCES, ...MOBILE_SOURCES],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
    },
  },
  {
    files: MOBILE_SOURCES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns: BUNDLE_RESTRICTIONS }] },
  },
  {
    files: ['apps/mobile/src/**/*.{ts,tsx}'],
    ignores: ['apps/mobile/src/platform/**', 'apps/mobile/src/ui/theme.ts'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [...BUNDLE_RESTRICTIONS, DEVICE_LIBRARY_RESTRICTION] },
      ],
      'no-restricted-syntax': ['error', ...SCREEN_SYNTAX_RESTRICTIONS],
    },
  },
  { files: ['bench/peer-vendure/**'], rules: { 'import/no-unresolved': 'off' } },
  {
    files: ['apps/mobile/src/features/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...SCREEN_SYNTAX_RESTRICTIONS,
        {
          selector: 'ImportExpression',
          message: 'Another chunk enlarges the first download. Use createDeferredComponent.',
        },
      ],
    },
  },
  // Only Metro inlines environment variables.
  { ignores: MOBILE_SOURCES, rules: { 'expo/no-env-var-destructuring': 'off' } },
  { files: ['test/browser/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
);
