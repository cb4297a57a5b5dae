export const formatText = {
  empty: 'Enter a number.',
  notANumber: 'That is not a number. Use digits only.',
  misplacedSeparator:
    'A comma, point or space is out of place. Type the number without thousands separators.',
  ambiguous: (typed, whole, decimalMark) =>
    `${typed} could mean thousands or decimals. Type ${whole}, or use “${decimalMark}” for decimals.`,
  tooManyDecimals: most =>
    most === 0
      ? 'Use a whole number, with no decimals.'
      : `Too many decimals. Use at most ${most}.`,
  pointAfterSign:
    'The point could belong to the currency sign or to the number. Leave the sign out.',
  negative: 'This cannot be negative. Remove the minus sign.',
  tooLarge: 'That number is too large. Check the digits.',
  tooLong: 'That is too long to be a number. Check what was pasted.',
  percentRange: 'Enter a percentage from 0 to 100.',
};
