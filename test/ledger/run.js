import {parseArgs} from 'node:util';
import {checkSequences} from './checkSequences.js';

// The long run of the ledger test: node test/ledger/run.js --count 100000

const PROGRESS_EVERY = 1000;

const {values} = parseArgs({
  options: {
    from: {type: 'string', default: '1'},
    count: {type: 'string', default: '10000'},
  },
});
const first = Number(values.from);
const total = Number(values.count);
const tally = {};

for (let done = 0; done < total; done += PROGRESS_EVERY) {
  const count = Math.min(PROGRESS_EVERY, total - done);
  checkSequences({from: first + done, count, tally});
  console.log(`${done + count} sequences kept every rule`);
}
console.table(tally);
