import {nanoid} from 'nanoid';

const RANDOM_LENGTH = 8;

/**
 * An id begins with its time, so that new rows lie together in the server's indexes.
 * Wholly random ids would make it write another page for each change of a sale.
 */
export const newId = (now = Date.now()) =>
  now.toString(36) + nanoid(RANDOM_LENGTH);
