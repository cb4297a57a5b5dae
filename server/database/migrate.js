import {DEFAULT_MIGRATION_TABLE, Migrator} from 'kysely';
import mapValues from 'lodash/mapValues.js';
import {createCore} from './migrations/001-core.js';
import {createReports} from './migrations/002-reports.js';
import {recoverWordings} from './migrations/003-wordings.js';
import {addPairing} from './migrations/004-pairing.js';
import {shareTrail} from './migrations/005-trail.js';

/** The newest name here is the format's version. Add to the list; never edit a released step. */
const MIGRATIONS = {
  '001-core': createCore,
  '002-reports': createReports,
  '003-wordings': recoverWordings,
  '004-pairing': addPairing,
  '005-trail': shareTrail,
};

export const FORMAT = Object.keys(MIGRATIONS).at(-1);

/** The name of the last migration that ran on this database, if any did. */
export async function storedFormat(db) {
  const tables = await db.introspection.getTables({
    withInternalKyselyTables: true,
  });
  if (!tables.some(({name}) => name === DEFAULT_MIGRATION_TABLE)) {
    return null;
  }
  const {format} = await db
    .selectFrom(DEFAULT_MIGRATION_TABLE)
    .select(db.fn.max('name').as('format'))
    .executeTakeFirst();
  return format;
}

/** Kysely makes a migration atomic on PostgreSQL only. */
const atomically = (step, dialect) => db =>
  db.isTransaction
    ? step(db, dialect)
    : db.transaction().execute(trx => step(trx, dialect));

export async function migrate({db, dialect}, wanted = FORMAT) {
  const format = await storedFormat(db);
  if (format && !(format in MIGRATIONS)) {
    throw new Error(
      `This data has format ${format}, from a newer release. Upgrade to open it.`,
    );
  }
  const getMigrations = async () =>
    mapValues(MIGRATIONS, step => ({up: atomically(step, dialect)}));
  const migrator = new Migrator({db, provider: {getMigrations}});
  const {error} = await migrator.migrateTo(wanted);
  if (error) {
    throw error;
  }
}
