import {makeSplit} from './makeSplit.js';
import {undoSplit} from './undoSplit.js';

export const splittingChanges = {
  'split.make': makeSplit,
  'split.undo': undoSplit,
};
