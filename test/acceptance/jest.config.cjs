const expoPreset = require('jest-expo/jest-preset');

const BABEL_OPTIONS = { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform: 'ios' } };
const BABEL_PACKAGES = ['(jest-)?react-native', '@react-native', '@?expo'];
const ESBUILD_PACKAGES = [
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'react-error-boundary',
];
const { '\\.[jt]sx?$': _scriptTransformer, ...assetTransformers } = expoPreset.transform;

module.exports = {
  ...expoPreset,
  rootDir: '../..',
  roots: ['<rootDir>/test/acceptance'],
  testMatch: ['**/all-suites.ts'],
  testEnvironment: '<rootDir>/test/acceptance/support/server-environment.cjs',
  setupFilesAfterEnv: ['<rootDir>/test/acceptance/support/jest-setup.ts'],
  transform: {
    ...assetTransformers,
    [`/node_modules/(${BABEL_PACKAGES.join('|')}).+\\.m?[jt]sx?$`]: ['babel-jest', BABEL_OPTIONS],
    '\\.m?[jt]sx?$': '<rootDir>/test/acceptance/support/esbuild-transformer.cjs',
  },
  transformIgnorePatterns: [`/node_modules/(?!${[...BABEL_PACKAGES, ...ESBUILD_PACKAGES].join('|')})`],
  verbose: false,
  testTimeout: 120_000,
};
