export const splitText = {
  notPlaced: name =>
    `${name} is not on any bill. Place every item, then split.`,
  tooSmall: (total, count) =>
    `${total} is too little for ${count} bills. Choose fewer.`,
  zeroAmount: 'A bill can’t be for nothing. Enter an amount above 0.',
  nothingLeft: left =>
    `Enter less than ${left}, so that something is left for the last bill.`,
  notAStep: step => `Totals are rounded to ${step}. Enter a multiple of it.`,
  needsTwo: 'Everything is on one bill. Move an item to another bill first.',
  tooMany: most => `One split can make ${most} bills at most. Use fewer.`,
  modeOff:
    'That way of splitting is turned off. Choose another, or turn it on in Settings.',
  alreadySplit:
    'This bill is already split. Split one of its bills, or undo the split.',
  notOpen: 'This bill is no longer open, so it can’t be split.',
  hasPayment:
    'A bill with a payment can’t be split. Use “Divide the rest” in Payment.',
  noItems: 'There is nothing to split yet. Add an item first.',
  notSplit: 'This bill is not split, so there is nothing to undo.',
  undoAfterPayment: part =>
    `Bill ${part} has a payment, so the split can’t be undone. The unpaid bills can still be split again.`,
  undoAfterVoid: part =>
    `Bill ${part} was voided, so the split can’t be undone. The unpaid bills can still be split again.`,
};
