import * as v from 'valibot';
import {
  pastWordingId,
  wordingOf,
  WordingSchema,
} from '../../printing/wording.js';

// The settings are not read through `tx.setting`, which would copy them all into every change.
function presentWordingId(tx) {
  const wording = wordingOf(
    tx.get('outlet', 'outlet'),
    key => tx.get('setting', key)?.value,
  );
  if (!tx.get('wording', wording.id)) {
    tx.put('wording', wording);
    if (tx.isFresh) {
      tx.change.wording = wording;
    }
  }
  return wording.id;
}

/**
 * The stamp of a change that issues a receipt or a slip. A device names the wording that it had,
 * and sends the wording itself only the first time that it is used.
 */
export function issuingStamp(tx) {
  const {change} = tx;
  if (tx.isFresh) {
    change.wordingId ??= presentWordingId(tx);
  }
  const wordingId =
    change.wordingId ??
    pastWordingId(tx.get('wordingHistory', 'outlet'), tx.at) ??
    presentWordingId(tx);
  return {...tx.stamp(), wordingId};
}

/** Stores a wording even if its change is refused, since later changes only name it. */
export function keepCarriedWording(tx) {
  const {wording} = tx.change;
  const {success, output} = wording ? v.safeParse(WordingSchema, wording) : {};
  if (success) {
    // A known wording is written again unchanged, so that the answer confirms it to the device.
    tx.put('wording', tx.get('wording', output.id) ?? output);
  }
}
