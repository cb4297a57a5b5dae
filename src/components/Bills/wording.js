import {discountSize} from 'domain/orders/lineText';
import {billsText} from 'localization/bills';
import {commonText} from 'localization/common';

/** "Carl, approved by Mia · 10/03/2027 19:30" */
export const stampText = (stamp, format) =>
  `${commonText.doneBy(stamp)} · ${format.dateTime(stamp.at)}`;

export const discountRemark = (discount, format) =>
  billsText.discount(discountSize(discount, format), discount.reason);

/** "Card 64.00 → Card 40.00: Wrong amount" */
export function editText(edit, {amount}) {
  const values = (method, cents, tipCents) =>
    commonText.payment(method, amount(cents), tipCents > 0 && amount(tipCents));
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
      : discount && discountRemark(discount, format),
    by && stampText(by, format),
  ];
}
