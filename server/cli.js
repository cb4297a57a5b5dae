#!/usr/bin/env node
import {existsSync, readFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {program} from 'commander';
import once from 'lodash/once.js';
import {describeVariables, readConfig} from './config.js';
import {sqliteFileIn} from './database/open.js';
import {addressesOf} from './http/addresses.js';
import {backUp} from './backups/backup.js';
import {resetPassword} from './accounts/resetPassword.js';
import {openData, setAsideIfDamaged} from './backups/openData.js';
import {markRestored, restoreOutlets, withBackup} from './backups/restore.js';
import {serve} from './serve.js';

const inPackage = path => fileURLToPath(new URL(`../${path}`, import.meta.url));
const print = line => process.stdout.write(`${line}\n`);
const outlets = count => (count === 1 ? '1 outlet' : `${count} outlets`);

async function withData(config, work, options) {
  const database = await openData(config, options);
  try {
    return await work(database);
  } finally {
    await database.db.destroy();
  }
}

/** A mistyped DATA_DIR must not pass for an empty database. */
function withExistingDatabase(work) {
  const config = readConfig(process.env);
  if (!config.databaseUrl && !existsSync(sqliteFileIn(config.dataDir))) {
    throw new Error(`${config.dataDir} holds no database. Check DATA_DIR.`);
  }
  return withData(config, work);
}

async function serveUntilStopped() {
  const config = readConfig(process.env);
  const server = await serve(config, inPackage('dist/web'));
  const stop = once(server.stop);
  process.on('SIGINT', stop).on('SIGTERM', stop);
  for (const address of addressesOf(config.host, server.port)) {
    print(`Open the till at ${address}`);
  }
  print(
    `Data is kept in ${config.databaseUrl ? 'PostgreSQL' : config.dataDir}`,
  );
  print(
    config.backupDir
      ? `It is backed up daily to ${config.backupDir}`
      : 'Nothing backs it up here: set BACKUP_DIR to a folder for that',
  );
}

const {name, description, version} = JSON.parse(
  readFileSync(inPackage('package.json')),
);

program
  .name(name)
  .description(description)
  .version(version)
  .showHelpAfterError(`Run "${name} --help" for the commands.`)
  .addHelpText('afterAll', `\nEnvironment:\n${describeVariables()}`);

program
  .command('serve', {isDefault: true})
  .description('serve the till and its API (the default)')
  .action(serveUntilStopped);

program
  .command('backup <file>')
  .description('copy the data to a new file, while selling goes on')
  .action(async file => {
    await withExistingDatabase(database => backUp(database, file));
    print(`Backed up to ${file}`);
  });

program
  .command('restore <file>')
  .description('put the outlets in a backup back as they were')
  .action(async file => {
    const config = readConfig(process.env);
    const count = await withBackup(file, async source => {
      const aside = await setAsideIfDamaged(config);
      if (aside) {
        print(`The database was damaged, and is kept as ${aside}`);
      }
      const restore = ({db}) => restoreOutlets(source, db, Date.now());
      return withData(config, restore, {mayBeNew: true});
    });
    print(`Restored ${outlets(count)} from ${file}`);
  });

program
  .command('mark-restored')
  .description('tell devices that other tools put older data back')
  .action(async () => {
    const count = await withExistingDatabase(({db}) =>
      markRestored(db, Date.now()),
    );
    print(`Marked ${outlets(count)} as restored`);
  });

program
  .command('reset-password <email>')
  .description('give an owner a new password and sign their devices out')
  .action(async email => {
    const password = await withExistingDatabase(database =>
      resetPassword(database, email),
    );
    print(`New password: ${password}`);
  });

function explain(error) {
  return error.code === 'EADDRINUSE'
    ? `Port ${error.port} is in use. Set PORT to another.`
    : error.message || error.code;
}

program.parseAsync().catch(error => {
  process.stderr.write(`${explain(error)}\n`);
  process.exitCode = 1;
});
