// SQLite works without a pause, so a backup made by the running server has a thread of its own.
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
