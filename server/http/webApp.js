import {existsSync} from 'node:fs';
import {join, sep} from 'node:path';
import serveFiles from '@fastify/static';

const A_YEAR = 'max-age=31536000';

// Reloads a cached page that asks for the script of an older release.
const FETCH_PAGE_AGAIN =
  "fetch('/', {cache: 'reload'}).then(() => location.reload());";

/**
 * Serves the built web app. Files in assets/ are named by their content, so they never change.
 * The page is kept too, so that it opens with the server down; it fetches a new release itself.
 */
export async function serveWebApp(app, root) {
  const lifeOf = file => {
    if (file.startsWith(join(root, 'assets') + sep)) {
      return `public, ${A_YEAR}, immutable`;
    }
    return file === join(root, 'index.html')
      ? `private, ${A_YEAR}`
      : 'no-cache';
  };
  await app.register(serveFiles, {
    root,
    cacheControl: false,
    setHeaders: (response, file) =>
      response.setHeader('cache-control', lifeOf(file)),
  });
  app.get('/assets/start-:hash(^[\\w-]+).js', (request, reply) => {
    const name = `assets/start-${request.params.hash}.js`;
    return existsSync(join(root, name))
      ? reply.sendFile(name)
      : reply
          .type('text/javascript')
          .header('cache-control', 'no-store')
          .send(FETCH_PAGE_AGAIN);
  });
}
