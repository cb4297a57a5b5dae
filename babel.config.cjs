const {ALIAS_PATTERN} = require('./aliases.cjs');

// Relative, since all checkouts on a machine share Metro's cache.
const alias = {[ALIAS_PATTERN.source]: ([name]) => `./src/${name}`};

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  overrides: [
    {
      exclude: file => /node_modules/.test(file),
      plugins: [
        ['module-resolver', {alias, cwd: __dirname, loglevel: 'silent'}],
      ],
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
