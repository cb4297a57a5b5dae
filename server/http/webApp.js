import {join, sep} from 'node:path';
import serveFiles from '@fastify/static';

/** Serves the built web app. Files in assets/ are named by their content, so they never change. */
export function serveWebApp(app, root) {
  const assets = join(root, 'assets') + sep;
  return app.register(serveFiles, {
    root,
    cacheControl: false,
    setHeaders(response, file) {
      response.setHeader(
        'cache-control',
        file.startsWith(assets)
          ? 'public, max-age=31536000, immutable'
          : 'no-cache',
      );
    },
  });
}
