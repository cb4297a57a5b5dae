import svgr from 'vite-plugin-svgr';

/** Babel is slow, so it sees only the files that `filter` picks. */
function babelStep(name, filter, plugins) {
  return {
    name,
    enforce: 'pre',
    transform: {
      filter,
      async handler(source, filename) {
        const {transformAsync} = await import('@babel/core');
        const {code, map} = await transformAsync(source, {
          filename,
          plugins,
          babelrc: false,
          configFile: false,
          envName: 'production',
          parserOpts: {plugins: ['jsx']},
          sourceMaps: true,
        });
        return {code, map};
      },
    },
  };
}

// The dropdown re-exports names of types from files that are empty once compiled.
const dropdownTypes = {
  name: 'dropdown-types',
  load: {
    filter: {id: /react-native-element-dropdown\/.*\/model\.js$/},
    handler: () => 'module.exports = {};',
  },
};

// The modal listens for Android's Back everywhere, which react-native-web logs as an error.
const quietBackHandler = {
  name: 'quiet-back-handler',
  load: {
    filter: {id: /react-native-web\/dist\/exports\/BackHandler\/index\.js$/},
    handler: () => 'export default {addEventListener: () => ({remove() {}})};',
  },
};

/** What Metro does for the native app and Vite does not do by itself. */
export const reactNativePlugins = [
  babelStep(
    'strip-flow',
    {id: /node_modules\/@react-native.*\.js$/, code: '@flow'},
    [
      'babel-plugin-syntax-hermes-parser',
      '@babel/plugin-transform-flow-strip-types',
    ],
  ),
  babelStep(
    'worklets',
    {
      id: {include: /\.js$/, exclude: /node_modules/},
      code: /from 'react-native-(reanimated|worklets|gesture-handler)'/,
    },
    [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
  ),
  // Imported one by one, the parts that the first screen does not use load after it.
  babelStep(
    'single-imports',
    {
      id: {
        include: /\.js$/,
        exclude: /node_modules\/(?!react-native-(safe-area-context|view-shot))/,
      },
      code: /from ['"]react-native(-web)?['"]/,
    },
    ['react-native-web'],
  ),
  dropdownTypes,
  quietBackHandler,
  svgr({include: '**/src/**/*.svg'}),
];
