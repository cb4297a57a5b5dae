import pLimit from 'p-limit';
import {encodeEscPos} from './escPos.js';

const DEFAULT_PORT = 9100;
// A slow printer takes a long receipt at about this rate, which is added to the time-out.
const BYTES_PER_MS = 20;

/** Resolves once the printer has taken every byte. An error says whether it `mayHavePrinted`. */
function send(sockets, address, bytes, timeoutMs) {
  const [host, port = DEFAULT_PORT] = address.split(':');
  return new Promise((resolve, reject) => {
    let mayHavePrinted = false;
    let isWritten = false;
    const fail = cause => {
      clearTimeout(timer);
      reject(
        Object.assign(new Error('Printer not reachable'), {
          cause,
          mayHavePrinted,
        }),
      );
      socket.destroy();
    };
    const timer = setTimeout(
      fail,
      timeoutMs + bytes.length / BYTES_PER_MS,
      'timed out',
    );
    const socket = sockets.createConnection({host, port: Number(port)}, () => {
      // On a phone the connection can succeed after the time-out, and a write would then throw.
      if (socket.destroyed) {
        return;
      }
      mayHavePrinted = true;
      socket.write(bytes, undefined, error => {
        isWritten = !error;
        socket.end();
      });
    });
    // Some printers answer with their status; unread, it would hold the socket open.
    socket.on('data', () => {});
    socket.on('error', fail);
    socket.on('close', () => {
      clearTimeout(timer);
      return isWritten ? resolve() : fail('closed early');
    });
  });
}

/** An ESC/POS printer on the network. `sockets` has Node's `createConnection`. */
export function createNetworkPrinter({sockets, capture, timeoutMs = 5000}) {
  // Such a printer takes one connection at a time, and two stations may share it.
  const inTurn = pLimit(1);
  return {
    hasDialog: false,
    capture,
    print: request =>
      inTurn(async () => {
        const {documents, paper, address} = request;
        if (!address) {
          throw new Error('The printer has no address');
        }
        const pictures = await Promise.all(
          documents.map(each => capture(each, paper)),
        );
        await send(
          sockets,
          address,
          encodeEscPos(pictures, request),
          timeoutMs,
        );
      }),
  };
}
