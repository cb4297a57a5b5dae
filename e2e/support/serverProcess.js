import {createPlace} from '../../server/testing/places.js';
import {startServer as startProcess} from '../../server/testing/serverProcess.js';

/** The real server on a free port and an empty data folder, which can be killed and started again. */
export async function startServer(environment = {}) {
  const place = await createPlace('sqlite');
  let running;

  const server = {
    dataDir: place.dataDir,
    url: null,
    pid: null,

    /** Starts it again, at the same address and with the same data. */
    async start() {
      if (running) {
        return;
      }
      const PORT = server.url ? new URL(server.url).port : '0';
      running = await startProcess(place, {PORT, ...environment});
      running.child.stderr.pipe(process.stderr);
      running.child.once('exit', () => (running = undefined));
      server.pid = running.child.pid;
      server.url = running.url;
    },

    async kill() {
      await running?.stop('SIGKILL');
    },

    async dispose() {
      await server.kill();
      await place.remove();
    },
  };

  try {
    await server.start();
  } catch (error) {
    await server.dispose();
    throw error;
  }
  return server;
}
