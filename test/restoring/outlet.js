import {insertRows} from '../../server/database/chunks.js';
import {outletTables} from '../../server/backups/copyRows.js';
import {markRestored} from '../../server/backups/restore.js';
import {createInjectAdapter} from '../../server/http/injectAdapter.js';
import {
  cursorOf,
  download,
  ofKind,
  openOutlet,
  OWNER,
} from '../../server/testing/outlet.js';
import {outletStore} from '../../src/store/local/sagas.js';
import {openDevice} from '../device.js';

const pause = () => new Promise(resolve => setTimeout(resolve, 20));

/** An outlet on a server of `describeServer`, with real devices, whose data can be put back. */
export async function openRestorable(server, contents) {
  const {db, app, client} = server;
  const owner = await openOutlet(client, contents);
  const {httpAdapter} = createInjectAdapter(async () => app);
  const outlet = {...OWNER, server: {httpAdapter}, deviceSettings: {}};

  async function isUpToDate(device) {
    const store = await device.run(outletStore);
    const {cursor, epoch} = (await owner.get('/snapshot')).data;
    return (
      store.synced.cursor === cursor &&
      store.synced.epoch === epoch &&
      !store.synced.needsSnapshot &&
      store.unanswered(1).length === 0 &&
      (await owner.get('/trail', {params: {trail: store.synced.trail.mark}}))
        .status === 200 &&
      cursor === (await cursorOf(owner))
    );
  }

  return {
    owner,
    openDevice: () => openDevice(outlet),
    onServer: async kind => ofKind(await download(owner), kind),

    /** Connects each device in turn, and waits until it has sent and heard everything. */
    async connect(...devices) {
      for (const device of devices) {
        device.setOffline(false);
        while (!(await isUpToDate(device))) {
          await pause();
        }
      }
    },

    /** Copies every row, as any tool would. Returns `putBack({isTold})`. */
    async copyData(tables) {
      const copies = [];
      for (const table of tables ?? (await outletTables(db))) {
        copies.push([table, await db.selectFrom(table).selectAll().execute()]);
      }
      return async ({isTold} = {}) => {
        // This write answers the requests in which devices that have gone were still waiting.
        await owner.put('/devices/current', {name: 'Office'});
        await pause();
        await db.transaction().execute(async trx => {
          for (const [table] of [...copies].reverse()) {
            await trx.deleteFrom(table).execute();
          }
          for (const [table, rows] of copies) {
            await insertRows(trx, table, rows);
          }
        });
        if (isTold) {
          await markRestored(db, Date.now());
        }
      };
    },
  };
}

/** A restart also ends the request in which it was waiting for news. */
export async function disconnect(...devices) {
  for (const device of devices) {
    device.setOffline(true);
    await device.restart();
    device.enter('mia');
  }
}
