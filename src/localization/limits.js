const DIVIDE = 'use “Divide the rest” in Payment.';

export const limitText = {
  tooManyLines: most =>
    `An order holds up to ${most} lines. Start another one.`,
  tooManyPayments: most =>
    `A bill holds up to ${most} payments. Keep these bills apart.`,
  billTooLarge: () =>
    'This bill holds as much as one bill can. Start another one.',
  tableFull:
    'This table has as much open as one table can. Settle a bill first, or use another table.',
  splitTooOften: most =>
    `An order can be split into ${most} bills in all. Use fewer, or ${DIVIDE}`,
  splitTooLarge: most =>
    most < 2
      ? `This bill is too long to split further. Instead, ${DIVIDE}`
      : `The items of a bill this long can be shared by ${most} bills at most. Use fewer, or ${DIVIDE}`,
};
