const {ALIAS_PATTERN} = require('./aliases.cjs');

const NATIVE_TESTS = [
  '/src/(common|components|navigation|theme|widgets)/.*\\.test\\.js$',
  '/src/[^/]*\\.test\\.js$',
  '\\.native\\.test\\.js$',
];

// Jest loads CommonJS, so these have to be translated first.
const ES_MODULE_PACKAGES = [
  '@noble',
  '@point-of-sale',
  'country-to-currency',
  'env-paths',
  'nanoid',
  'stemmer',
];

const NATIVE_PACKAGES = [
  '@?react-native[^/]*',
  '@notifee',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'react-redux',
  'standard-navigation',
];

const allPackagesBut = names => [
  `^(?!.*/node_modules/(${names.join('|')})/).*/node_modules/`,
];

const shared = {modulePathIgnorePatterns: ['<rootDir>/(dist|data|\\.cache)/']};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: 'node',
      testRegex: '\\.test\\.js$',
      testPathIgnorePatterns: ['/node_modules/', ...NATIVE_TESTS],
      moduleNameMapper: {[ALIAS_PATTERN.source]: '<rootDir>/src/$1'},
      transform: {'\\.m?js$': '<rootDir>/test/node/transform.cjs'},
      transformIgnorePatterns: allPackagesBut(ES_MODULE_PACKAGES),
    },
    {
      ...shared,
      displayName: 'native',
      preset: '@react-native/jest-preset',
      testRegex: NATIVE_TESTS,
      resolver: '<rootDir>/test/native/resolver.cjs',
      moduleNameMapper: {'\\.svg$': '<rootDir>/test/native/SvgFile.js'},
      setupFilesAfterEnv: ['<rootDir>/test/native/setup.js'],
      transform: {'/server/.*\\.js$': '<rootDir>/test/node/transform.cjs'},
      transformIgnorePatterns: allPackagesBut([
        ...ES_MODULE_PACKAGES,
        ...NATIVE_PACKAGES,
      ]),
    },
  ],
};
