import assert from 'node:assert/strict';
import {reportOn} from '../reports/reading.js';
import {Ledger} from './Ledger.js';
import {checkReport, daysIn} from './report.js';
import {playSequence} from './sequence.js';
import {checkStep} from './stepRules.js';

function book(ledger, {type, payload, outcome}) {
  if (outcome.refusal) {
    const {message} = outcome.refusal;
    assert(message, 'A refusal with no message');
    assert(!ledger.mustAllow(type, payload), `It was refused: ${message}`);
  } else {
    ledger.post(payload, outcome);
  }
}

function checkReports(ledger) {
  const bills = [...ledger.bills.values()];
  const days = daysIn(bills).sort();
  for (const period of [...days.map(day => [day]), ['2027', '2028']]) {
    checkReport(bills, reportOn(ledger.till, ...period));
  }
}

/** Plays one seed against the ledger, and throws where they part. `onStep` sees each step first. */
export function checkSequence(seed, onStep) {
  let ledger;
  let where = '';
  try {
    playSequence(seed, till => {
      ledger = new Ledger(till);
      return step => {
        where = `${step.type} ${JSON.stringify(step.payload).slice(0, 300)}`;
        onStep?.(step);
        book(ledger, step);
        checkStep(step);
      };
    });
    where = 'the report';
    checkReports(ledger);
  } catch (cause) {
    throw new Error(`Seed ${seed}: ${cause.message}\nat ${where}`, {cause});
  }
}

/** Checks `count` seeds. Returns `tally`: how many changes of each type were made and refused. */
export function checkSequences({from, count, tally = {}}) {
  for (let seed = from; seed < from + count; seed += 1) {
    checkSequence(seed, ({type, outcome}) => {
      tally[type] ??= {made: 0, refused: 0};
      tally[type][outcome.refusal ? 'refused' : 'made'] += 1;
    });
  }
  return tally;
}
