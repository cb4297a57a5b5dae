import {defineConfig} from 'vite';
import {ALIAS_PATTERN, SOURCE_DIR} from '../aliases.cjs';
import {installable} from './installable.js';
import {reactNativePlugins} from './reactNativePlugins.js';

export default defineConfig({
  root: import.meta.dirname,
  plugins: [reactNativePlugins, installable],
  define: {
    __DEV__: 'false',
    global: 'globalThis',
    'process.env.SENTRY_DSN': JSON.stringify(process.env.SENTRY_DSN ?? ''),
  },
  resolve: {
    alias: [
      {find: /^react-native$/, replacement: 'react-native-web'},
      // As ES modules, its many small files cost next to nothing at the start.
      {find: /^lodash\//, replacement: 'lodash-es/'},
      {find: ALIAS_PATTERN, replacement: `${SOURCE_DIR}/$1`},
    ],
    extensions: ['.web.js', '.js', '.mjs', '.json'],
  },
  // A CommonJS package's default import is its `exports.default`, as in Metro.
  legacy: {inconsistentCjsInterop: true},
  build: {
    // The last that an iPad Air 2 and Android 6 can run are newer. page.css turns older ones away.
    target: ['safari15.4', 'chrome99', 'firefox104'],
    outDir: '../dist/web',
    emptyOutDir: true,
    manifest: 'files.json',
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 2000,
    reportCompressedSize: false,
    rolldownOptions: {
      output: {entryFileNames: 'assets/start-[hash].js'},
      moduleTypes: {'.js': 'jsx'},
      checks: {moduleLevelDirective: false, pluginTimings: false},
    },
  },
});
