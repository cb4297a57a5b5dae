const LONGEST_AMOUNT = 13;

/** An amount's text after a key of the keypad. A key that could only spoil it does nothing. */
export function afterKey(text, key, {decimals, decimalMark}) {
  if (key === 'backspace') {
    return text.slice(0, -1);
  }
  const [, fraction] = text.split(decimalMark);
  if (key === decimalMark) {
    return fraction === undefined ? `${text || '0'}${key}` : text;
  }
  // A point or comma from a keyboard. Only the whole amount shows if it marks decimals or thousands.
  if (key === '.' || key === ',') {
    return `${text || '0'}${key}`;
  }
  const isFull = fraction?.length >= decimals || text.length >= LONGEST_AMOUNT;
  return isFull ? text : `${text === '0' ? '' : text}${key}`;
}
