import times from 'lodash/times.js';
import {createTill} from '../../test/till.js';
import {cleanedUpAfterEach} from '../testing/cleanUp.js';
import {
  cursorOf,
  dataOf,
  downloadKind,
  ofKind,
  openOutlet,
  send,
} from '../testing/outlet.js';
import {DIALECTS} from '../testing/places.js';
import {sell} from '../testing/sales.js';

const {newPlace, newServer} = cleanedUpAfterEach();
const withPostgres = DIALECTS.includes('postgres') ? describe : describe.skip;

withPostgres('two instances on one PostgreSQL database', () => {
  let place;
  let servers;
  let atFirst;
  let atSecond;
  let till;
  beforeEach(async () => {
    place = await newPlace('postgres');
    servers = await Promise.all(
      times(2, () => newServer(place, {LOG_LEVEL: 'info'})),
    );
    atFirst = await openOutlet(servers[0].client);
    atSecond = servers[1].reach(atFirst);
    till = createTill();
  });

  async function heardAtSecond(orderId) {
    const waiting = atSecond.get('/sync', {
      params: {since: await cursorOf(atSecond)},
    });
    await servers[1].printed(/"route":"\/sync"/);
    dataOf(await send(atFirst, sell(till, orderId)));
    return ofKind(dataOf(await waiting).records, 'order');
  }

  test('a sale at one wakes a device that waits at the other', async () => {
    expect(await heardAtSecond('sale')).toMatchObject([{id: 'sale'}]);
  });

  test('both carry on after losing every connection', async () => {
    await place.cutConnections();
    await servers[1].printed(/Cannot reach the other.*Listening to the other/s);
    expect(await heardAtSecond('sale')).toMatchObject([{id: 'sale'}]);
  });

  test('each sale counts once when it goes to both, and one is killed', async () => {
    const sales = times(40, n => sell(till, `sale-${n}`));
    const toFirst = sales.map(sale => send(atFirst, sale).catch(() => null));
    const toSecond = sales.map(sale => send(atSecond, sale));
    await Promise.race(toFirst);
    await servers[0].stop('SIGKILL');
    (await Promise.all(toSecond)).forEach(dataOf);
    dataOf(await send(atSecond, sell(till, 'afterwards')));

    const {totalCents} = till.order('afterwards').totals;
    expect(await downloadKind(atSecond, 'order')).toMatchObject(
      times(41, () => ({
        status: 'paid',
        payments: [{amountCents: totalCents}],
        overpayments: [],
      })),
    );
  });
});
