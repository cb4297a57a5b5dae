import {ADMIN_ROUTES} from '../../src/domain/catalogue/routes.js';
import {outletRecords} from '../../test/menu.js';
import {outletTables} from '../backups/copyRows.js';
import {OWNER} from './outlet.js';

/** The app's own route table, as `{method, url, name, schema}`. */
export const listRoutes = server =>
  server.routes
    .filter(({method}) => method !== 'HEAD')
    .map(route => ({...route, name: `${route.method} ${route.url}`}));

/** A well-formed body for a route that takes one. A new route has to be added here. */
export function bodyFor({name, url, schema}, {changes, deviceId}) {
  if (!schema?.body) {
    return undefined;
  }
  const kind = Object.keys(ADMIN_ROUTES).find(key => ADMIN_ROUTES[key] === url);
  if (kind) {
    const byKind = outletRecords({
      records: {stock: [{id: 'soup', count: 3}]},
      settings: {'order.takeawayLabel': 'To go'},
    });
    return {staffId: 'mia', records: byKind[kind]};
  }
  const {password} = OWNER;
  const entering = {
    email: 'new@example.com',
    password,
    device: {id: deviceId, name: 'Till', letter: 'A'},
  };
  const bodies = {
    'POST /auth/sign-up': entering,
    'POST /auth/sign-in': entering,
    'POST /auth/join': {code: 'ABCDE 12345', device: entering.device},
    'POST /backups/link': {password},
    'POST /auth/verify': {password},
    'POST /auth/password': {password, newPassword: password},
    'PUT /devices/current': {name: 'Till'},
    'POST /devices/:id/sign-out': {password},
    'POST /trail': {trail: 'none', heldEpoch: 0, pieces: [], more: false},
    'POST /trail/find': {marks: ['none']},
    'POST /clock': {own: 0, expected: 0, weight: 0},
    'POST /sync': {changes, more: false, epoch: 0},
  };
  if (!bodies[name]) {
    throw new Error(`There is no sample body for ${name}`);
  }
  return bodies[name];
}

/** Every row that an outlet has, in any table but that of its sessions. */
export async function storedRows(db, outletId) {
  const rows = [];
  for (const table of await outletTables(db)) {
    if (table !== 'sessions') {
      const all = db
        .selectFrom(table)
        .selectAll()
        .where('outlet_id', '=', outletId);
      rows.push(...(await all.execute()));
    }
  }
  return rows.map(row => JSON.stringify(row)).sort();
}
