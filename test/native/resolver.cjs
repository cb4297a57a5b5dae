const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');

const ANIMATION_PACKAGES = /react-native-(worklets|reanimated)/;

// The animation packages' `.native` files need a device; their plain ones do not.
module.exports = (request, options) => {
  const extensions = ANIMATION_PACKAGES.test(`${options.basedir} ${request}`)
    ? options.extensions?.filter(extension => !extension.includes('native'))
    : options.extensions;
  return resolveForReactNative(request, {...options, extensions});
};
