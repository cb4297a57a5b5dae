import uniq from 'lodash/uniq.js';
import {isId} from '../../src/domain/limits.js';
import {serverText} from '../../src/localization/server.js';
import {ApiError} from '../http/errors.js';

/** Refuses an admin write, naming the record at fault, if one is, and its first bad field. */
export function refusedRecord(id, fields) {
  const recordId = isId(id) ? id : undefined;
  const [[field, problem]] = Object.entries(fields);
  const place = recordId && uniq([recordId, field]).join(', ');
  const message = serverText.invalid(place, problem);
  return new ApiError(400, 'invalid', message, {fields, recordId});
}
