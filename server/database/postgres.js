import {CompiledQuery, Kysely, PostgresDialect} from 'kysely';
import noop from 'lodash/noop.js';
import pg from 'pg';
import Cursor from 'pg-cursor';
import {joinPeers} from './peers.js';

const CONNECT_TIMEOUT_MS = 5000;

const SESSION_SETTINGS = [
  // An instance that freezes or is cut off mid-write must not keep its outlet locked.
  "set idle_in_transaction_session_timeout = '30s'",
  // lz4 compresses several times faster than the default, but not every PostgreSQL has it.
  `select set_config(name, 'lz4', false) from pg_settings
    where name = 'default_toast_compression' and 'lz4' = any(enumvals)`,
];

async function onCreateConnection(connection) {
  for (const statement of SESSION_SETTINGS) {
    await connection.executeQuery(CompiledQuery.raw(statement));
  }
}

export function openPostgres(connectionString) {
  // Counters, instants and sums of cents all fit a JavaScript number.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);

  const connection = {
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    types,
  };
  const pool = new pg.Pool(connection);
  // A lost connection fails the query on it, and the pool then replaces it.
  // Left unheard, these events would end the process as well.
  pool.on('error', noop);
  pool.on('connect', client => client.on('error', noop));

  return {
    dialect: 'postgres',
    db: new Kysely({
      dialect: new PostgresDialect({pool, cursor: Cursor, onCreateConnection}),
    }),
    joinPeers: listener => joinPeers({connection, pool}, listener),
  };
}
