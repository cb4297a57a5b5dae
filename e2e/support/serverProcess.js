import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createInterface} from 'node:readline';
import {fileURLToPath} from 'node:url';

const CLI = fileURLToPath(new URL('../../server/cli.js', import.meta.url));

const printedAddress = child =>
  new Promise((resolve, reject) => {
    child.once('exit', code =>
      reject(new Error(`The server exited with ${code} before it was ready.`)),
    );
    createInterface(child.stdout).on('line', line => {
      const address = line.match(/http:\/\/[\w.]+:\d+/);
      if (address) {
        resolve(address[0]);
      }
    });
  });

/** Starts the real server, as `npm start` does, on a free port and an empty data folder. */
export async function startServer(environment = {}) {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'restaurant-pos-'));
  let child;
  const isRunning = () => child?.exitCode === null && !child.signalCode;

  const server = {
    dataDir,
    url: null,
    pid: null,

    /** Starts it again, at the same address and with the same data. */
    async start() {
      if (isRunning()) {
        return;
      }
      child = spawn(process.execPath, [CLI, 'serve'], {
        stdio: ['ignore', 'pipe', 'inherit'],
        // Nothing is inherited: a DATABASE_URL in the shell may be a real outlet's.
        env: {
          AUTH_RATE_LIMIT: '1000000',
          DATA_DIR: dataDir,
          PORT: server.url ? new URL(server.url).port : '0',
          ...environment,
        },
      });
      server.pid = child.pid;
      server.url = await printedAddress(child);
    },

    async kill() {
      if (isRunning()) {
        child.kill('SIGKILL');
        await once(child, 'exit');
      }
    },

    async dispose() {
      process.off('exit', server.kill);
      await server.kill();
      await rm(dataDir, {recursive: true, force: true});
    },
  };

  process.on('exit', server.kill);
  try {
    await server.start();
  } catch (error) {
    await server.dispose();
    throw error;
  }
  return server;
}
