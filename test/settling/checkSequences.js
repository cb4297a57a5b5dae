import {playSequence} from './sequence.js';
import {checkStep} from './stepRules.js';

/**
 * Plays and checks `count` sequences, and throws at the first broken rule.
 * Returns `tally`: how many changes of each type were made, and how many refused.
 */
export function checkSequences({from, count, tally = {}}) {
  for (let seed = from; seed < from + count; seed += 1) {
    try {
      playSequence(seed, step => {
        checkStep(step);
        tally[step.type] ??= {made: 0, refused: 0};
        tally[step.type][step.outcome.refusal ? 'refused' : 'made'] += 1;
      });
    } catch (cause) {
      throw new Error(`Seed ${seed}: ${cause.message}`, {cause});
    }
  }
  return tally;
}
