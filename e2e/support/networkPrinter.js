import sockets from 'node:net';
import {createNetworkPrinter} from '../../src/services/printing/networkPrinter.js';
import {listenAsPrinter} from '../../test/escPosListener.js';

/** Prints a PNG with the native app's printer code, and returns what a local listener decoded. */
export async function printOnListener(png, paper) {
  const {address, jobs, close} = await listenAsPrinter();
  const capture = async () => `data:image/png;base64,${png.toString('base64')}`;
  await createNetworkPrinter({sockets, capture, timeoutMs: 30_000})
    .print({documents: [{}], address, paper, feedLines: 3, cuts: true})
    .finally(close);
  return jobs[0];
}
