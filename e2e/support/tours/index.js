import {firstRun} from './firstRun.js';
import {managing} from './managing.js';
import {ordering} from './ordering.js';
import {pairing} from './pairing.js';
import {settling} from './settling.js';
import {trouble} from './trouble.js';

/**
 * Walks through the screens and sheets. Each takes the fixtures that it needs,
 * the `device`'s options, and `stop(page, name)`, which it calls at each sight.
 */
export const TOURS = {firstRun, ordering, settling, managing, pairing, trouble};
