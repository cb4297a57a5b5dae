import assert from 'node:assert/strict';
import keyBy from 'lodash/keyBy.js';
import random from 'lodash/random.js';
import {createTill} from '../../test/till.js';
import {dataOf, download, ofKind, openOutlet, send} from './outlet.js';
import {FIVE_ITEMS, sell} from './sales.js';
import {startServer} from './serverProcess.js';

const LETTERS = [...'ABCDEFGHIJKL'];

/** Sells on every till at once until the server is killed, a random few answers in. */
async function sellUntilKilled(server, device, tills) {
  const acknowledged = [];
  const killAfter = random(1, 100);
  const sellOn = async till => {
    for (;;) {
      const orderId = `${till.letter}-sale-${till.changes.length}`;
      const changes = sell(till, orderId);
      const answer = await send(device, changes).catch(() => null);
      if (!answer) {
        return {orderId, changes};
      }
      dataOf(answer);
      if (acknowledged.push(orderId) === killAfter) {
        setTimeout(() => server.stop('SIGKILL'), random(0, 20));
      }
    }
  };
  const unanswered = await Promise.all(tills.map(sellOn));
  await server.stop('SIGKILL');
  return {acknowledged, unanswered};
}

function assertSalesWhole(records, expectedIds) {
  const orders = keyBy(ofKind(records, 'order'), 'id');
  expectedIds.forEach(id => assert(orders[id], `${id} was lost`));
  for (const {id, status, lines, payments} of Object.values(orders)) {
    assert.equal(
      [status, lines.map(({qty}) => qty), payments.length].join(' '),
      ['paid', FIVE_ITEMS.map(() => 1), 1].join(' '),
      `${id} is half written or doubled`,
    );
  }
}

/**
 * Kills the real server under load, `rounds` times, and throws if an acknowledged sale
 * is missing or any is half there. Returns how many sales were made.
 */
export async function crashDrill(place, rounds, onRound) {
  const tills = LETTERS.map(letter => createTill({letter}));
  const sold = [];
  let server = await startServer(place);
  try {
    const owner = await openOutlet(server.client);
    let cursor = 0;
    for (let round = 1; round <= rounds; round += 1) {
      const load = await sellUntilKilled(server, server.reach(owner), tills);
      server = await startServer(place);
      const survivors = await download(server.reach(owner), cursor);
      assertSalesWhole(survivors, load.acknowledged);
      cursor = survivors.at(-1).seq;
      sold.push(...load.acknowledged);
      for (const {orderId, changes} of load.unanswered) {
        dataOf(await send(server.reach(owner), changes));
        sold.push(orderId);
      }
      onRound?.(round);
    }
    assertSalesWhole(await download(server.reach(owner)), sold);
    return sold.length;
  } finally {
    await server.stop('SIGKILL');
  }
}
