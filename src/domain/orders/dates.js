import isPlainObject from 'lodash/isPlainObject.js';
import mapValues from 'lodash/mapValues.js';
import some from 'lodash/some.js';

// Stamps lie at every depth of an order, so they are found by their shape and not by a list.
const INSTANT_FIELDS = ['at', 'openedAt', 'closedAt', 'takenAt'];

const isNested = value => Array.isArray(value) || isPlainObject(value);

/** Whether anything on the order is dated at this instant. */
export const hasDate = (value, at) =>
  some(value, (inner, key) =>
    isNested(inner)
      ? hasDate(inner, at)
      : inner === at && INSTANT_FIELDS.includes(key),
  );

function moved(value, move) {
  const {from, to, madeOn, shiftMs, timeOf} = move;
  const isOthers = value.deviceId && value.deviceId !== madeOn;
  const moveField = (inner, key) => {
    if (isNested(inner)) {
      return moved(inner, move);
    }
    const isWrong =
      INSTANT_FIELDS.includes(key) && inner >= from && inner <= to;
    return isWrong && !isOthers ? inner + shiftMs : inner;
  };
  const copy = Array.isArray(value)
    ? value.map(moveField)
    : mapValues(value, moveField);
  if (copy.day && copy.at !== value.at) {
    Object.assign(copy, timeOf(copy.at));
  }
  return some(copy, (inner, key) => inner !== value[key]) ? copy : value;
}

/**
 * The order with all that the device `madeOn` dated `from` to `to` moved by `shiftMs`. What other clocks
 * dated stays. `timeOf(at)` gives an instant's business day and hour.
 */
export function withDatesMoved(order, move) {
  const after = moved(order, move);
  const openingDay =
    after.openedAt === order.openedAt
      ? order.day
      : move.timeOf(after.openedAt).day;
  return {...after, day: (after.closed ?? after.voidedBy)?.day ?? openingDay};
}
