const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveForReanimated = require('react-native-reanimated/jest/resolver');

// Jest takes one resolver, and both packages bring their own.
module.exports = (request, options) =>
  resolveForReanimated(request, {
    ...options,
    defaultResolver: (_, {extensions}) =>
      resolveForReactNative(request, {...options, extensions}),
  });
