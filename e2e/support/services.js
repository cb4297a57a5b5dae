import {buildSync} from 'esbuild';
import {SOURCE_DIR} from '../../aliases.cjs';

/** Gives every page the browser's side of src/services, with no screens, as `window.services`. */
export function addServices(context, sentryDsn = '') {
  const {outputFiles} = buildSync({
    stdin: {
      contents: `import {createServices} from 'services'; window.services = createServices();`,
      resolveDir: SOURCE_DIR,
    },
    alias: {'react-native': 'react-native-web'},
    bundle: true,
    define: {'process.env.SENTRY_DSN': JSON.stringify(sentryDsn)},
    nodePaths: [SOURCE_DIR],
    resolveExtensions: ['.web.js', '.js'],
    write: false,
  });
  return context.addInitScript(outputFiles[0].text);
}
