import mapValues from 'lodash/mapValues.js';
import * as v from 'valibot';
import {CATALOGUE_SCHEMAS} from '../catalogue/schemas.js';
import {Id} from '../limits.js';
import {Courses} from '../menu/courseList.js';
import {checkSetting} from '../settings/values.js';
import {withLostRecount} from './lostEdit.js';
import {keepNewestCopy} from './newestCopy.js';

const ADMIN = {isAdminData: true, countsAsWaiting: () => false};

const setting = {
  ...ADMIN,
  schema: v.object({id: Id, value: v.unknown(), courses: v.optional(Courses)}),
  restore(tx, copy) {
    const {id, value} = copy.data;
    const {error} = checkSetting(id, value, tx.get('outlet', 'outlet'));
    return error ? tx.refuse('invalid', error) : keepNewestCopy(tx, copy);
  },
};

export const CATALOGUE_KINDS = {
  ...mapValues(CATALOGUE_SCHEMAS, schema => ({...ADMIN, schema})),
  stock: {...ADMIN, schema: CATALOGUE_SCHEMAS.stock, redoEdit: withLostRecount},
  setting,
};
