import {once} from 'node:events';
import {createServer} from 'node:net';

// By its first two bytes: a command's name and length.
const COMMANDS = {
  '1b40': ['reset', 2],
  '1b4d': ['font', 3],
  '1b64': ['feed', 3],
  '1b70': ['drawer', 5],
  '1c2e': ['single-byte text', 2],
  '1d56': ['cut', 3],
};

/** Reads ESC/POS as a printer would: `{width, dots, commands}`, with 1 for a black dot. */
function decodeEscPos(bytes) {
  const job = {width: 0, dots: [], commands: []};
  for (let at = 0; at < bytes.length;) {
    const start = bytes.toString('hex', at, at + 2);
    if (start === '1d76') {
      job.width = 8 * bytes.readUInt16LE(at + 4);
      const end = at + 8 + (job.width / 8) * bytes.readUInt16LE(at + 6);
      for (const byte of bytes.subarray(at + 8, end)) {
        job.dots.push(...[...byte.toString(2).padStart(8, '0')].map(Number));
      }
      at = end;
    } else {
      const [name, length] = COMMANDS[start] ?? ['text', 1];
      job.commands.push(
        ...Array(name === 'feed' ? bytes[at + 2] : 1).fill(name),
      );
      at += length;
    }
  }
  return job;
}

/** A printer on a local port. `misbehave(socket)` replaces taking the job. */
export async function listenAsPrinter(misbehave) {
  const jobs = [];
  const sockets = [];
  const server = createServer({allowHalfOpen: true}, socket => {
    const chunks = [];
    sockets.push(socket.on('error', () => {}));
    if (misbehave) {
      misbehave(socket);
      return;
    }
    socket.on('data', chunk => chunks.push(chunk));
    socket.on('end', () => {
      jobs.push(decodeEscPos(Buffer.concat(chunks)));
      socket.end();
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    jobs,
    address: `127.0.0.1:${server.address().port}`,
    close() {
      sockets.forEach(socket => socket.destroy());
      return once(server.close(), 'close');
    },
  };
}
