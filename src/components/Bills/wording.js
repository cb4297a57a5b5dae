import {billsText} from 'localization/bills';

/** "Carl, approved by Mia · 10/03/2027 19:30" */
export const stampText = ({staffName, approverName, at}, format) =>
  `${billsText.by(staffName, approverName)} · ${format.dateTime(at)}`;

export const discountText = ({type, value, reason}, format) =>
  billsText.discount(
    type === 'pct' ? format.percent(value) : format.amount(value),
    reason,
  );

/** "Card 64.00 → Card 40.00: Wrong amount" */
export function editText(edit, {amount}) {
  const values = (method, cents, tipCents) =>
    billsText.paymentValues(
      method,
      amount(cents),
      tipCents > 0 && amount(tipCents),
    );
  return billsText.edit(
    values(edit.oldMethodName, edit.oldAmountCents, edit.oldTipCents),
    values(edit.newMethodName, edit.newAmountCents, edit.newTipCents),
    edit.reason,
  );
}

/** Why a line was voided or discounted, and by whom. */
export function lineRemarks({voided, voidReason, voidedBy, discount}, format) {
  const by = voided ? voidedBy : discount?.by;
  return [
    voided
      ? billsText.voided(voidReason)
      : discount && discountText(discount, format),
    by && stampText(by, format),
  ];
}
