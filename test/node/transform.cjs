const {dirname} = require('node:path');
const {pathToFileURL} = require('node:url');
const {transformSync} = require('esbuild');

/** Turns an ES module into CommonJS for Jest, far quicker than Babel would. */
exports.process = (source, file) =>
  transformSync(source, {
    format: 'cjs',
    banner: '"use strict";',
    sourcefile: file,
    sourcemap: true,
    supported: {'dynamic-import': false},
    define: {
      'import.meta.url': JSON.stringify(pathToFileURL(file)),
      'import.meta.dirname': JSON.stringify(dirname(file)),
    },
  });
