import {defineGroup, number, textList, toggle} from '../define.js';

export const voids = defineGroup('Voids and refunds', [
  {
    key: 'void.lineReason',
    label: 'Ask why a sent item is voided',
    help: 'Staff must give a reason to void a sent item, and reports show it.',
    words: `require void reason, mandatory cancellation reason, explain
      deleted items, justify, track voids, audit`,
    ...toggle(true),
    needs: ['kitchen.enabled'],
  },
  {
    key: 'void.reasons',
    label: 'Void reasons',
    help: 'The reasons offered with one tap when voiding an item or a bill.',
    words: `list of void reasons, reason codes, cancellation reasons, walkout,
      dine and dash, kitchen error, spill, wrong order`,
    ...textList(
      [
        'Entered by mistake',
        'Guest changed their mind',
        'Kitchen error',
        'Walked out',
      ],
      {max: 12},
    ),
  },
  {
    key: 'void.showLines',
    label: 'Keep voided items in the cart',
    help: 'Voided items stay on the order, struck through.',
    words: `hide voided items, crossed out, strikethrough, line through,
      cancelled lines still showing, deleted items visible`,
    ...toggle(true),
  },
  {
    key: 'refund.enabled',
    label: 'Allow refunds',
    help: 'Shows Refund on a paid bill, to give money back.',
    words: `returns, money back, reimburse, no refunds, refund button, reverse
      a sale, credit note, refunds`,
    ...toggle(true),
  },
  {
    key: 'refund.days',
    label: 'Refunds allowed for',
    help: 'A bill older than this can no longer be refunded.',
    words: `refund window, refund period, refund time limit, return policy,
      deadline, how long, how many days, old receipts, expiry`,
    ...number(30, {min: 0, max: 365, unit: 'days', zeroMeans: 'always'}),
    needs: ['refund.enabled'],
  },
  {
    key: 'refund.sameMethod',
    label: 'Refund only to the method that paid',
    help: 'Money goes back the way it came, up to what each method paid.',
    words: `original payment method, original tender, same card, cash refund
      for a card payment, refund to a different method, refund fraud`,
    ...toggle(true),
    needs: ['refund.enabled'],
  },
]);
