import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {basename, join} from 'node:path';
import pg from 'pg';

const {TEST_DATABASE_URL} = process.env;

/** PostgreSQL joins in when TEST_DATABASE_URL names a role that may create databases. */
export const DIALECTS = TEST_DATABASE_URL ? ['sqlite', 'postgres'] : ['sqlite'];

async function administer(statement, values) {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement, values).finally(() => client.end());
}

/** Somewhere new for a server's data: `{dataDir, databaseUrl?, remove}`. */
export async function createPlace(dialect) {
  const dataDir = await mkdtemp(join(tmpdir(), 'pos_test_'));
  const removeFolder = () => rm(dataDir, {recursive: true});
  if (dialect === 'sqlite') {
    return {dataDir, remove: removeFolder};
  }
  const name = basename(dataDir);
  await administer(`create database "${name}"`);
  return {
    dataDir,
    databaseUrl: Object.assign(new URL(TEST_DATABASE_URL), {pathname: name})
      .href,
    cutConnections: () =>
      administer(
        'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1',
        [name],
      ),
    async remove() {
      await administer(`drop database "${name}" with (force)`);
      await removeFolder();
    },
  };
}
