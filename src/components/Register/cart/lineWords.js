import {namedOptions} from 'domain/menu/naming';
import {lineDiscountText} from 'domain/orders/lineText';
import {orderText} from 'localization/ordering';
import {registerText} from 'localization/register';

export const priceDeltaText = (cents, format) =>
  `${cents < 0 ? '−' : '+'}${format.amount(Math.abs(cents))}`;

const optionWords = ({name, priceDeltaCents}, format) =>
  priceDeltaCents ? `${name} ${priceDeltaText(priceDeltaCents, format)}` : name;

/** What stands under a line's name, apart from its note. */
export const lineDetails = (line, format) =>
  [
    line.seat && orderText.seat(line.seat),
    line.courseName,
    ...namedOptions(line).map(option => optionWords(option, format)),
    line.unitPriceCents !== line.menuPriceCents &&
      registerText.menuPrice(format.amount(line.menuPriceCents)),
    line.discount && lineDiscountText(line.discount, format),
    line.voidReason,
  ].filter(Boolean);

export function lineBadge(line, usesKitchen) {
  const {lineStates} = registerText;
  if (line.voided) {
    return {title: lineStates.voided, tone: 'red'};
  }
  if (line.sentToKitchen) {
    return {title: lineStates.sent, tone: 'green'};
  }
  const unsent = line.isHeld
    ? {title: lineStates.held, tone: 'blue'}
    : {title: lineStates.new, tone: 'amber'};
  return usesKitchen ? unsent : null;
}
