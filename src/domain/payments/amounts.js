import groupBy from 'lodash/groupBy.js';
import pick from 'lodash/pick.js';
import sumBy from 'lodash/sumBy.js';

// Amounts by method are `{methodId, methodName, isCash, amountCents}`, tips included. Money that came
// in is positive.

export const amountBy = (method, amountCents) => ({
  ...pick(method, ['methodId', 'methodName']),
  isCash: Boolean(method.isCash),
  amountCents,
});

export const wholeCents = ({amountCents, tipCents = 0}) =>
  amountCents + tipCents;

export const broughtBy = payment => amountBy(payment, wholeCents(payment));

export const reversed = amounts =>
  amounts.map(each => amountBy(each, -each.amountCents));

/** One amount for each method, and none of 0. */
export const netted = amounts =>
  Object.values(groupBy(amounts, 'methodId'))
    .map(same => amountBy(same[0], sumBy(same, 'amountCents')))
    .filter(({amountCents}) => amountCents !== 0);

export const discrepanciesOf = order => order.discrepancies ?? [];
