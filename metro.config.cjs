const {realpathSync} = require('node:fs');
const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const defaults = getDefaultConfig(__dirname);
const {assetExts, sourceExts} = defaults.resolver;

module.exports = mergeConfig(defaults, {
  // Babel writes the DSN into the bundle, so a new one needs a new cache.
  cacheVersion: `dsn:${process.env.SENTRY_DSN ?? ''}`,
  transformer: {
    babelTransformerPath:
      require.resolve('react-native-svg-transformer/react-native'),
  },
  resolver: {
    assetExts: assetExts.filter(extension => extension !== 'svg'),
    sourceExts: [...sourceExts, 'svg'],
  },
  // Metro follows a linked node_modules only into a folder that it watches.
  watchFolders: [realpathSync(path.join(__dirname, 'node_modules'))],
});
