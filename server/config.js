import {join, resolve} from 'node:path';
import envPaths from 'env-paths';
import mapValues from 'lodash/mapValues.js';
import * as v from 'valibot';

const wholeNumber = (least, most) =>
  v.message(
    v.pipe(
      v.string(),
      v.digits(),
      v.transform(Number),
      v.minValue(least),
      v.maxValue(most),
    ),
    `a whole number from ${least} to ${most}`,
  );

const oneOf = words =>
  v.pipe(
    v.string(),
    v.toLowerCase(),
    v.picklist(words, `one of: ${words.join(', ')}`),
  );

const matching = (pattern, meaning) =>
  v.pipe(v.string(), v.regex(pattern, meaning));

/** Each is `[schema, default, what it is for]`. */
const VARIABLES = {
  PORT: [wholeNumber(0, 65535), '3000', 'port to listen on'],
  HOST: [v.string(), '127.0.0.1', 'use 0.0.0.0 to serve other devices'],
  DATA_DIR: [
    v.string(),
    envPaths('restaurant-pos', {suffix: ''}).data,
    'folder of the SQLite database',
  ],
  DATABASE_URL: [
    matching(/^postgres(ql)?:\/\//, 'an address that starts with postgres://'),
    undefined,
    'use this PostgreSQL database, not SQLite',
  ],
  BACKUP_DIR: [
    v.string(),
    undefined,
    'folder of the daily backups, or "off" (default on SQLite: backups in DATA_DIR)',
  ],
  SIGN_UP: [
    oneOf(['open', 'first', 'closed']),
    undefined,
    '"open", "closed", or "first" for one outlet (default: first, but open on a loopback HOST)',
  ],
  AUTH_RATE_LIMIT: [
    wholeNumber(1, 1_000_000_000),
    '20',
    'password attempts a minute from one address',
  ],
  TRUST_PROXY: [
    matching(/[.:]|loopback|local/, 'addresses or ranges, separated by commas'),
    undefined,
    'addresses of your reverse proxies',
  ],
  SENTRY_DSN: [
    v.pipe(v.string(), v.url('a URL')),
    undefined,
    'lets the web app send crash reports there',
  ],
  LOG_LEVEL: [
    oneOf(['silent', 'error', 'warn', 'info']),
    'warn',
    '"info" logs every request',
  ],
};

export const describeVariables = () =>
  Object.entries(VARIABLES)
    .map(([name, [, fallback, purpose]]) => {
      const note = fallback ? ` (default: ${fallback})` : '';
      return `  ${name.padEnd(17)}${purpose}${note}`;
    })
    .join('\n');

const isLoopback = host => /^(localhost|127(\.\d+){3}|::1)$/i.test(host);

function backupDirOf({BACKUP_DIR, DATA_DIR, DATABASE_URL}) {
  if (BACKUP_DIR) {
    return /^off$/i.test(BACKUP_DIR) ? undefined : resolve(BACKUP_DIR);
  }
  return DATABASE_URL ? undefined : join(resolve(DATA_DIR), 'backups');
}

export function readConfig(environment) {
  const values = mapValues(VARIABLES, ([schema, fallback], name) => {
    const text = environment[name]?.trim() || fallback;
    const {success, output, issues} = v.safeParse(v.optional(schema), text);
    if (!success) {
      throw new Error(`${name} must be ${issues[0].message}.`);
    }
    return output;
  });
  return {
    port: values.PORT,
    host: values.HOST,
    dataDir: resolve(values.DATA_DIR),
    databaseUrl: values.DATABASE_URL,
    backupDir: backupDirOf(values),
    signUp: values.SIGN_UP ?? (isLoopback(values.HOST) ? 'open' : 'first'),
    attemptsPerMinute: values.AUTH_RATE_LIMIT,
    trustProxy: values.TRUST_PROXY ?? false,
    crashReportOrigins: values.SENTRY_DSN
      ? [new URL(values.SENTRY_DSN).origin]
      : [],
    logLevel: values.LOG_LEVEL,
  };
}
