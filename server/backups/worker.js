// SQLite calls block, so the running server makes its backups in a worker thread.
import {workerData} from 'node:worker_threads';
import {connect} from '../database/open.js';
import {backUp} from './backup.js';

const {location, file, outletId} = workerData;
const database = connect(location);
try {
  await backUp(database, file, outletId);
} finally {
  await database.db.destroy();
}
