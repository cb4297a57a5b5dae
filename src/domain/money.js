import sum from 'lodash/sum.js';

export const WHOLE_IN_BASIS_POINTS = 10000;

export const basisPoints = pct => Math.round(pct * 100);

// amount × numerator ÷ denominator, exactly. BigInt is slow on a tablet, so it
// is kept for the products that a double cannot hold.
function scale(amount, numerator, denominator) {
  const product = amount * numerator;
  if (product <= Number.MAX_SAFE_INTEGER) {
    const remainder = product % denominator;
    return {quotient: (product - remainder) / denominator, remainder};
  }
  const exact = BigInt(amount) * BigInt(numerator);
  return {
    quotient: Number(exact / BigInt(denominator)),
    remainder: Number(exact % BigInt(denominator)),
  };
}

/** A fraction of an amount that is not negative, rounded half up. */
export function fractionOf(cents, numerator, denominator) {
  const {quotient, remainder} = scale(cents, numerator, denominator);
  return remainder * 2 >= denominator ? quotient + 1 : quotient;
}

export function fractionRoundedUp(cents, numerator, denominator) {
  const {quotient, remainder} = scale(cents, numerator, denominator);
  return remainder > 0 ? quotient + 1 : quotient;
}

export const percentOf = (cents, pct) =>
  fractionOf(cents, basisPoints(pct), WHOLE_IN_BASIS_POINTS);

// Raises those with the largest remainders by one each, until they add up.
function topUp(parts, target) {
  const results = parts.map(part => part.quotient);
  const leftOver = target - sum(results);
  if (leftOver > 0) {
    parts
      .map((part, index) => index)
      .sort((a, b) => parts[b].remainder - parts[a].remainder || a - b)
      .slice(0, leftOver)
      .forEach(index => {
        results[index] += 1;
      });
  }
  return results;
}

/**
 * Shares an amount by whole weights, so that the shares add up to it. Left-over
 * cents go to the largest remainders, ties to the earlier one. Weights that are
 * all 0 count as equal.
 */
export function share(amount, weights) {
  if (amount < 0) {
    return share(-amount, weights).map(cents => 0 - cents);
  }
  if (amount === 0) {
    return weights.map(() => 0);
  }
  const whole = sum(weights);
  const parts = weights.map(weight =>
    whole === 0
      ? scale(amount, 1, weights.length)
      : scale(amount, weight, whole),
  );
  return topUp(parts, amount);
}

/** Rounds an amount that is not negative to a multiple of the step. */
export function roundToStep(cents, {stepCents, mode}) {
  const excess = stepCents > 0 ? cents % stepCents : 0;
  const goesUp = mode === 'up' || (mode !== 'down' && excess * 2 >= stepCents);
  return cents - excess + (excess > 0 && goesUp ? stepCents : 0);
}

/** Rounds each amount up or down to the step, so that they add up to their rounded sum. */
export function roundAllToStep(amounts, stepCents, roundedSum) {
  const parts = amounts.map(cents => scale(cents, 1, stepCents));
  const target = roundedSum / stepCents;
  const leftOver = target - sum(parts.map(part => part.quotient));
  // The roundings of several merged bills can come to more than a step.
  const steps =
    leftOver < 0 || leftOver > amounts.length
      ? share(target, amounts)
      : topUp(parts, target);
  return steps.map(count => count * stepCents);
}
