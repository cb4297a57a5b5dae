import {discrepanciesOf} from '../../payments/amounts.js';
import {addNamedRow} from '../figures.js';

const standing = order =>
  discrepanciesOf(order).filter(({withdrawn}) => !withdrawn);

const movement = ({amounts}, {day}, field, sign) => ({
  day,
  post: figures =>
    amounts.forEach(({methodId, methodName: name, amountCents}) =>
      addNamedRow(figures, 'methods', {
        id: methodId,
        name,
        [field]: sign * amountCents,
      }),
    ),
});

export const discrepancyPostings = order =>
  standing(order).flatMap(each => [
    movement(each, each.by, 'discrepancyCents', 1),
    ...(each.recovered
      ? [movement(each, each.recovered, 'recoveredCents', -1)]
      : []),
  ]);

export const loggedDiscrepancies = order =>
  standing(order).flatMap(({changeType, amounts, by, recovered}) =>
    amounts.map(({methodName, amountCents}) => ({
      by,
      changeType,
      methodName,
      isRecovered: Boolean(recovered),
      cents: amountCents,
    })),
  );
