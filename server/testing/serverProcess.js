import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {fileURLToPath} from 'node:url';
import {createClient} from './outlet.js';

const CLI = fileURLToPath(new URL('../cli.js', import.meta.url));

function launch(place, args, env) {
  const child = spawn(process.execPath, [CLI, ...args], {
    // Nothing is inherited: a DATABASE_URL in the shell may be a real outlet's.
    env: {
      PORT: '0',
      DATA_DIR: place.dataDir,
      DATABASE_URL: place.databaseUrl,
      AUTH_RATE_LIMIT: '1000000',
      ...env,
    },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', text => (output += text));
  }
  const kill = () => child.kill('SIGKILL');
  process.once('exit', kill);
  const ended = once(child, 'close').then(([code]) => {
    process.off('exit', kill);
    return {code, output};
  });

  /** Resolves with the first text of this pattern that the command prints. */
  const printed = pattern =>
    new Promise((resolve, reject) => {
      const look = () =>
        pattern.test(output) && resolve(pattern.exec(output)[0]);
      look();
      child.stdout.on('data', look);
      ended.then(() => reject(new Error(output)));
    });

  return {child, ended, printed};
}

/** Runs the real command line to its end: `{code, output}`. */
export const runCommand = (place, args, env) => launch(place, args, env).ended;

/** Starts the real server on a free port. `stop(signal)` gives `{code, output}`. */
export async function startServer(place, env) {
  const {child, ended, printed} = launch(place, [], env);
  const url = await printed(/(?<=Open the till at )\S+/);
  return {
    url,
    child,
    printed,
    client: createClient({baseURL: url}),
    /** The same signed-in device, now talking to this server. */
    reach: device => device.create({baseURL: url}),
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}
