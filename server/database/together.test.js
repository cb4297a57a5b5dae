import times from 'lodash/times.js';
import {describeServer} from '../testing/testApp.js';
import {insertsOf} from './chunks.js';
import {readTogether, writeTogether} from './together.js';

const AWKWARD_TEXT = JSON.stringify('\'; -- "\\ \u0000 \ud800 🍜');

describeServer('statements that go together', server => {
  const daysOf = outletId =>
    server.db
      .selectFrom('report_days')
      .selectAll()
      .where('outlet_id', '=', outletId);

  test('each query gets its own rows, with text and large numbers as they were written', async () => {
    const {db} = server;
    const first = {
      outlet_id: 'a',
      day: AWKWARD_TEXT,
      writes: Number.MAX_SAFE_INTEGER,
    };
    const second = {outlet_id: 'b', day: '007', writes: 0};
    await writeTogether(
      db,
      [[first], [], [second]].flatMap(rows =>
        insertsOf(db, 'report_days', rows),
      ),
    );
    expect(
      await readTogether(db, [
        undefined,
        daysOf('b'),
        daysOf('c'),
        daysOf('a'),
      ]),
    ).toEqual([[], [second], [], [first]]);
  });

  test('writes may have more parameters than one statement takes', async () => {
    const rows = times(30_000, n => ({outlet_id: 'a', day: `${n}`, writes: n}));
    await writeTogether(server.db, insertsOf(server.db, 'report_days', rows));
    expect(await daysOf('a').execute()).toHaveLength(rows.length);
  });
});
