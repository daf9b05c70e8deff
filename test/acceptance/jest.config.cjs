const expoPreset = require('jest-expo/jest-preset');

const BABEL_OPTIONS = {
  presets: ['babel-preset-expo'],
  plugins: ['@babel/plugin-transform-dynamic-import'],
  caller: { name: 'metro', bundler: 'metro', platform: 'ios' },
};
const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'react-error-boundary',
];

module.exports = {
  ...expoPreset,
  rootDir: '../..',
  roots: ['<rootDir>/test/acceptance'],
  testEnvironment: '<rootDir>/test/acceptance/support/server-environment.cjs',
  setupFilesAfterEnv: ['<rootDir>/test/acceptance/support/jest-setup.ts'],
  transform: {
    ...expoPreset.transform,
    '\\.[jt]sx?$': ['babel-jest', BABEL_OPTIONS],
    '\\.mjs$': ['babel-jest', BABEL_OPTIONS],
  },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  maxWorkers: 2,
  testTimeout: 120_000,
};
