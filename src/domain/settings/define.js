/**
 * The parts from which a group's file declares its settings. Beside its key,
 * label, help, type, limits and default, an entry may have:
 * - `words`: what else people call it and the problems it solves, between commas, for search
 * - `needs`: keys of which at least one must be on for it to have any effect
 * - `preview`: 'receipt', 'preBill' or 'ticket', the printout that it changes
 * - `defaultFor(currency)`: a default that depends on the outlet's currency
 * - `refuses`: `{pattern, message}`, for text that may not be chosen
 * - `setBy`: 'setup' or 'sign-in', when its first value is written there
 */
export const defineGroup = (name, settings) => ({
  name,
  settings: settings.map(setting => ({
    group: name,
    scope: 'outlet',
    needsManager: true,
    needs: [],
    ...setting,
  })),
});

/** Kept on one device, where any member of staff may change it. */
export const onDevice = {scope: 'device', needsManager: false};

export const onDeviceByManager = {scope: 'device', needsManager: true};

const LARGEST_AMOUNT_CENTS = 99_999_999_999;

export const toggle = value => ({type: 'toggle', default: value});

export const choice = (value, options) => ({
  type: 'choice',
  default: value,
  options,
});

/** One of the fixed `options`, or the id of a record of that kind. */
export const recordChoice = (recordKind, options = []) => ({
  ...choice(options[0], options),
  recordKind,
});

/** `unit` follows the number on screen, and `zeroMeans` explains a 0. */
export const number = (value, {min, max, unit, zeroMeans}) => ({
  type: 'number',
  default: value,
  min,
  max,
  unit,
  zeroMeans,
});

export const percent = (value, {min = 0, zeroMeans} = {}) => ({
  type: 'percent',
  default: value,
  min,
  max: 100,
  zeroMeans,
});

export const money = (cents, {min = 0, zeroMeans} = {}) => ({
  type: 'money',
  default: cents,
  min,
  max: LARGEST_AMOUNT_CENTS,
  zeroMeans,
});

export const text = (value, {min = 0, max}) => ({
  type: 'text',
  default: value,
  min,
  max,
});

export const time = value => ({type: 'time', default: value});

export const address = () => ({type: 'address', default: ''});

const listOf =
  item =>
  (values, {min = 0, max}) => ({type: 'list', default: values, min, max, item});

export const textList = listOf(text('', {min: 1, max: 60}));

export const percentList = listOf(percent(0, {min: 0.01}));

export const moneyList = listOf(money(0, {min: 1}));

export const categoryList = () =>
  listOf(recordChoice('category'))([], {max: 200});
