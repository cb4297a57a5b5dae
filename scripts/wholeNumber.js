import {InvalidArgumentError} from 'commander';

/** Reads a command-line option's value. */
export function wholeNumber(text) {
  if (!/^\d+$/.test(text)) {
    throw new InvalidArgumentError('Use a whole number.');
  }
  return Number(text);
}
