import assert from 'node:assert/strict';
import omit from 'lodash/omit.js';
import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';
import {descendantsOf} from '../../src/domain/orders/family.js';
import {checkBill, checkLastRefund} from './billRules.js';

function checkHistoryKept(before, after) {
  // A move to another day may change dates, which the ledger checks, and nothing else.
  const wasMoved = after.redated?.length !== before.redated?.length;
  const kept = list =>
    wasMoved ? list.map(each => omit(each, ['at', 'by'])) : list;
  const startsWith = (list, start) =>
    assert.deepEqual(kept(list.slice(0, start.length)), kept(start));
  startsWith(after.refunds, before.refunds);
  before.payments.forEach((payment, index) =>
    startsWith(after.payments[index].edits, payment.edits),
  );
  if (before.receiptNumber) {
    assert.equal(after.receiptNumber, before.receiptNumber);
  }
  if (before.receiptNumber) {
    assert.deepEqual(after.totals.lines, before.totals.lines);
  }
}

const AFTER = {
  'split.make'({till, payload}, before, after) {
    assert.equal(sumBy(before.payments, 'amountCents'), 0);
    assert.deepEqual(after.totals, before.totals);
    const totals = after.childOrderIds.map(
      id => till.order(id).totals.totalCents,
    );
    const {mode, amounts} = payload.plan;
    assert(mode === 'by item' || !totals.includes(0), 'a bill of nothing');
    if (amounts) {
      assert.deepEqual(totals.slice(0, -1), amounts);
    }
  },
  'split.undo'({till}, before, after) {
    assert.deepEqual(
      [after.lines.slice(0, before.lines.length), after.totals],
      [before.lines, before.totals],
    );
    for (const bill of descendantsOf(before, id => till.order(id))) {
      assert.deepEqual(
        [bill.status, sumBy(bill.payments, 'amountCents')],
        [bill.receiptNumber ? 'voided' : 'dropped', 0],
      );
    }
  },
  'refund.give': (step, before, after) => checkLastRefund(after),
  'payment.take'({till, type, payload}, before) {
    till.attempt(type, payload);
    assert.equal(
      till.order(before.id).payments.length,
      before.payments.length + 1,
      'a retry paid twice',
    );
  },
};

/** Throws if a step of `playSequence` broke a rule of splits, payments or refunds. */
export function checkStep(step) {
  const {till, type, payload, outcome, before} = step;
  if (outcome.refusal) {
    return;
  }
  for (const data of till.list('order')) {
    if (data !== before[data.id] && data.status !== 'dropped') {
      checkBill(data, childId => till.order(childId));
      checkHistoryKept(before[data.id] ?? data, data);
    }
  }
  const numbers = till
    .list('order')
    .flatMap(order => order.receiptNumber ?? []);
  assert.equal(uniq(numbers).length, numbers.length, 'a number was used twice');
  if (outcome.order && before[payload.orderId]?.status !== 'dropped') {
    AFTER[type]?.(step, before[payload.orderId], outcome.order);
  }
}
