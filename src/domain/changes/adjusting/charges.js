import * as v from 'valibot';
import {chargesText} from '../../../localization/charges.js';
import {Id, Note} from '../../limits.js';
import {withServiceRate} from '../../orders/charges.js';
import {billToAmend, checkSplitStands} from '../ordering/guards.js';

function billToCharge(tx, orderId) {
  const bill = billToAmend(tx, orderId);
  checkSplitStands(tx, {orderId});
  return bill;
}

export const waiveService = {
  schema: v.object({orderId: Id, waived: v.boolean()}),
  apply(tx, {orderId, waived}) {
    const order = billToCharge(tx, orderId);
    if (waived && !tx.setting('service.removable')) {
      tx.refuse('serviceNotRemovable', chargesText.notRemovable);
    }
    const pct = order.serviceWaived?.pct ?? order.serviceChargePct;
    tx.save(
      withServiceRate({
        ...order,
        serviceWaived: waived ? {pct, by: tx.stamp()} : null,
        serviceChargePct: waived ? 0 : pct,
      }),
    );
  },
};

function exemption(tx) {
  if (!tx.setting('tax.allowExempt')) {
    tx.refuse('exemptOff', chargesText.exemptOff);
  }
  tx.requireManager(chargesText.exempt);
  const reference = tx.askText('reference', {
    title: chargesText.exempt,
    label: chargesText.reference,
  });
  return {reference, by: tx.stamp()};
}

export const exemptFromTax = {
  schema: v.object({
    orderId: Id,
    exempt: v.boolean(),
    reference: v.optional(Note),
  }),
  apply(tx, {orderId, exempt}) {
    const order = billToCharge(tx, orderId);
    tx.save({...order, taxExempt: exempt ? exemption(tx) : null});
  },
};
