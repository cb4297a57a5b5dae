/* global afterEach, beforeEach, describe */
import {buildApp} from '../app.js';
import {createBackups} from '../backups/automatic.js';
import {openDatabase} from '../database/open.js';
import {CHEAP_PASSWORD_COST} from '../fake.js';
import {createInjectAdapter} from '../http/injectAdapter.js';
import {createClient} from './outlet.js';
import {createPlace, DIALECTS} from './places.js';

/** The same database, adding each statement that it runs to `queries`. */
function recording(db, queries) {
  const nodes = new WeakMap();
  return db.withPlugin({
    transformQuery({node, queryId}) {
      nodes.set(queryId, node);
      return node;
    },
    transformResult({result, queryId}) {
      queries.push(db.getExecutor().compileQuery(nodes.get(queryId), queryId));
      return result;
    },
  });
}

async function start(dialect) {
  const place = await createPlace(dialect);
  const database = await openDatabase(place);
  const routes = [];
  const queries = [];
  const db = recording(database.db, queries);
  const clock = {now: () => Date.now()};
  const app = await buildApp({
    clock,
    database: {...database, db},
    backups: createBackups(database, place),
    passwordCost: CHEAP_PASSWORD_COST,
    prepare: bare => bare.addHook('onRoute', route => routes.push(route)),
  });
  const {httpAdapter} = createInjectAdapter(async () => app);
  const client = createClient({adapter: httpAdapter});
  return {
    place,
    database,
    db: database.db,
    app,
    client,
    clock,
    routes,
    queries,
  };
}

/**
 * A suite that runs on each database. Every test finds a new server in
 * `server`: `{client, db, database, place, app, clock, routes, queries}`.
 */
export function describeServer(title, suite) {
  describe.each(DIALECTS)(`${title}, on %s`, dialect => {
    const server = {};
    beforeEach(async () => {
      Object.assign(server, await start(dialect));
    });
    afterEach(async () => {
      await server.app.close();
      await server.db.destroy();
      await server.place.remove();
    });
    suite(server, dialect);
  });
}
