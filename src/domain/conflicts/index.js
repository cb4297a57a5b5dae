import {resolveAttention} from './resolveAttention.js';
import {restoreRecord} from './restoreRecord.js';

export const conflictChanges = {
  'attention.resolve': resolveAttention,
  'record.restore': restoreRecord,
};
