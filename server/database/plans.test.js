import {CompiledQuery} from 'kysely';
import chunk from 'lodash/chunk.js';
import times from 'lodash/times.js';
import {LIMITS} from '../../src/domain/limits.js';
import {createTill} from '../../test/till.js';
import {
  cursorOf,
  dataOf,
  download,
  openOutlet,
  send,
} from '../testing/outlet.js';
import {pay, sell, takeOrder} from '../testing/sales.js';
import {describeServer} from '../testing/testApp.js';

/** For each database: how to ask for a plan, and what a walk through history looks like in it. */
const PLANS = {
  sqlite: {
    explain: 'explain query plan',
    walk: /SCAN (records|changes|bill_keys)|SEARCH (records|changes|bill_keys) (?!.*records_live).*\(outlet_id=\?\)/,
  },
  postgres: {
    // It rightly reads small tables whole, and these are still small.
    prepare: 'set local enable_seqscan = off',
    explain: 'explain analyze',
    walk: /Seq Scan|Rows Removed by Filter: \d{3}/,
  },
};

describeServer('query plans', (server, dialect) => {
  const {prepare, explain, walk} = PLANS[dialect];

  const planOf = ({sql, parameters}) =>
    server.db.transaction().execute(async db => {
      if (prepare) {
        await db.executeQuery(CompiledQuery.raw(prepare));
      }
      // Analysing a commit runs it again, so the rows that it adds must not be there.
      if (sql.includes('insert into "changes"')) {
        await db.deleteFrom('changes').execute();
        await db.deleteFrom('audit_trail').execute();
      }
      const {rows} = await db.executeQuery(
        CompiledQuery.raw(`${explain} ${sql}`, parameters),
      );
      return rows.map(row => Object.values(row).at(-1)).join('\n');
    });

  test('selling, syncing and a page of history never walk through past bills', async () => {
    const device = await openOutlet(server.client);
    const till = createTill();
    times(200, n => sell(till, `past-${n}`, {items: ['tea']}));
    for (const changes of chunk(till.changes, LIMITS.changesPerBatch)) {
      dataOf(await send(device, changes));
    }

    server.queries.length = 0;
    const since = await cursorOf(device);
    await send(device, takeOrder(till, 'order', {tableId: 't1'}));
    await send(device, pay(till, 'order'));
    await download(device, since);
    for (const query of [
      '',
      '/order',
      '?status=voided',
      '?tableId=t1',
      '?waiterId=carl',
      '?text=7',
    ]) {
      dataOf(await device.get(`/bills${query}`));
    }

    const searches = server.queries.filter(({sql}) =>
      sql.includes('"outlet_id" ='),
    );
    expect(searches.length).toBeGreaterThan(20);
    for (const query of searches) {
      expect(`${query.sql}\n${await planOf(query)}`).not.toMatch(walk);
    }
  });
});
