import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {basename, join} from 'node:path';
import pg from 'pg';

const {TEST_DATABASE_URL} = process.env;

/** PostgreSQL joins in when TEST_DATABASE_URL names a role that may create databases. */
export const DIALECTS = TEST_DATABASE_URL ? ['sqlite', 'postgres'] : ['sqlite'];

async function administer(url, statement, values) {
  if (!url) {
    // Without an address, pg would try whatever listens on its default port.
    throw new Error('Set TEST_DATABASE_URL to use PostgreSQL.');
  }
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement, values).finally(() => client.end());
}

/** Somewhere new for a server's data: `{dataDir, databaseUrl?, remove}`. */
export async function createPlace(dialect, postgresUrl = TEST_DATABASE_URL) {
  const dataDir = await mkdtemp(join(tmpdir(), 'pos_test_'));
  const removeFolder = () => rm(dataDir, {recursive: true});
  if (dialect === 'sqlite') {
    return {dataDir, remove: removeFolder};
  }
  const name = basename(dataDir);
  await administer(postgresUrl, `create database "${name}"`);
  return {
    dataDir,
    databaseUrl: Object.assign(new URL(postgresUrl), {pathname: name}).href,
    cutConnections: () =>
      administer(
        postgresUrl,
        'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1',
        [name],
      ),
    async remove() {
      await administer(postgresUrl, `drop database "${name}" with (force)`);
      await removeFolder();
    },
  };
}
