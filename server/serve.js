import compress from '@fastify/compress';
import {buildApp} from './app.js';
import {createBackups} from './backups/automatic.js';
import {openData} from './backups/openData.js';
import {loggerAt} from './http/logging.js';
import {addSecurityHeaders, limitAttempts} from './http/security.js';
import {serveWebApp} from './http/webApp.js';
import {keepRolledUp} from './reports/keepRolledUp.js';

// Below this, compressing an answer takes longer than sending it.
const COMPRESS_FROM_BYTES = 16 * 1024;
const REQUEST_TIMEOUT_MS = 60_000;
const SHUTDOWN_GRACE_MS = 3000;

/** Lets requests under way finish, but waits for no client that keeps its connection open. */
async function closeGracefully(app) {
  const hangUp = setTimeout(
    () => app.server.closeAllConnections(),
    SHUTDOWN_GRACE_MS,
  );
  await app.close();
  clearTimeout(hangUp);
}

/** Serves the API and the web app as `config` says. Returns `{port, stop}`. */
export async function serve(config, webRoot) {
  const database = await openData(config);
  const backups = createBackups(database, config);
  const app = await buildApp({
    database,
    backups,
    signUp: config.signUp,
    logger: loggerAt(config.logLevel),
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.trustProxy,
    async prepare(bare) {
      addSecurityHeaders(bare, config.crashReportOrigins);
      await limitAttempts(bare, config.attemptsPerMinute);
      await bare.register(compress, {
        globalDecompression: false,
        threshold: COMPRESS_FROM_BYTES,
      });
      await serveWebApp(bare, webRoot);
    },
  });

  const stopRollingUp = keepRolledUp(database.db, app.log);

  async function stop() {
    await backups.stop();
    await stopRollingUp();
    await closeGracefully(app);
    await database.db.destroy();
  }

  try {
    await app.listen({host: config.host, port: config.port});
  } catch (error) {
    await stop();
    throw error;
  }
  backups.start(app.log);
  return {port: app.server.address().port, stop};
}
