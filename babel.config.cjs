const path = require('node:path');
const {ALIAS_PATTERN, SOURCE_DIR} = require('./aliases.cjs');

const alias = {
  [ALIAS_PATTERN.source]: ([name]) => path.join(SOURCE_DIR, name),
};

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  overrides: [
    {
      exclude: file => /node_modules/.test(file),
      plugins: [['module-resolver', {alias, loglevel: 'silent'}]],
    },
  ],
  env: {
    production: {
      plugins: [
        ['transform-inline-environment-variables', {include: ['SENTRY_DSN']}],
      ],
    },
    test: {plugins: ['@babel/plugin-transform-dynamic-import']},
  },
};
