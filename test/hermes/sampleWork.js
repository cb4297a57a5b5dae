import times from 'lodash/times.js';
import {businessTime, dayRange} from '../../src/domain/calendar.js';
import {createFormat} from '../../src/domain/format/index.js';
import {indexMenu, searchMenu} from '../../src/domain/menu/search.js';
import {share} from '../../src/domain/money.js';
import {printRequest} from '../../src/domain/printing/jobs.js';
import {receiptOf} from '../../src/domain/printing/receipts.js';
import {figuresOfDay} from '../../src/domain/reports/days.js';
import {searchSettings} from '../../src/domain/settings/index.js';
import {hashPin} from '../../src/domain/staff/pin.js';
import {encodeEscPos} from '../../src/services/printing/escPos.js';
import {pay, split, tillWith} from '../bills.js';
import {printContextOf} from '../documents.js';
import {playSequence} from '../ledger/sequence.js';

const RANDOM_BILLS = 25;
const CHEQUERED_PNG =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAkAAAAAICAAAAAA0ZR/CAAAAOElEQVR42u3VwQkAIAwEwYv996zYQvIQYeazDYRc7SSVRLXTFRhwQDgg3rkzZs+1XR8IE4YD4lMH6OeQDuhX/qAAAAAASUVORK5CYII=';

function refundedHalf(till) {
  const halves = split(till, {mode: 'equal', count: 2});
  const [paid] = halves.map(({id}) => pay(till, id));
  return till.make('refund.give', {
    orderId: paid.id,
    refundId: 'refund',
    amountCents: 333,
    reason: 'Cold',
  });
}

/** Work from every part of the rules, whose results must not depend on the engine. */
export function sampleWork() {
  const till = tillWith({pasta: 1, wine: 1});
  const order = refundedHalf(till);
  const format = createFormat('EUR', {'region.numberFormat': '1.234,50'});
  const job = {station: 'receipt', opensDrawer: true};
  return {
    order,
    receipt: receiptOf(order, printContextOf(till)),
    report: figuresOfDay(till.list('order'), order.day),
    randomBills: times(RANDOM_BILLS, seed => playSequence(seed).list('order')),
    sharesPastSafeIntegers: share(99_999_999_999, [77_777_777_777, 1_234_567]),
    money: format.money(123_456_789),
    fullWidthDigits: format.parseAmount('１２,５０'),
    dateTime: format.dateTime(till.now),
    summerTime: businessTime(Date.UTC(2027, 2, 28, 2), 'Europe/Paris', '04:00'),
    lastMonth: dayRange('last month', '2028-03-10'),
    settings: searchSettings('reciept copys').map(({key}) => key),
    menu: searchMenu(indexMenu([{name: 'Phở bò'}, {name: 'Tea'}]), 'PHO'),
    pin: hashPin('1234', 'outlet'),
    escPos: encodeEscPos(
      [CHEQUERED_PNG],
      printRequest(job, till.settings),
    ).join(),
  };
}
