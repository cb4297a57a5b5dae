import {
  defineGroup,
  percent,
  percentList,
  textList,
  toggle,
} from '../define.js';

export const discounts = defineGroup('Discounts', [
  {
    key: 'discount.onOrder',
    label: 'Allow bill discounts',
    help: 'The Discount button.',
    words: `allow bill discounts`,
    ...toggle(true),
  },
  {
    key: 'discount.onLine',
    label: 'Allow item discounts',
    help: "Discount in a line's actions.",
    words: `allow item discounts`,
    ...toggle(true),
  },
  {
    key: 'discount.comps',
    label: 'Allow items on the house',
    help: "Comp in a line's actions.",
    words: `allow items on the house`,
    ...toggle(true),
  },
  {
    key: 'discount.presets',
    label: 'Quick discount buttons',
    help: 'One-tap choices in the discount sheet.',
    words: `quick discount buttons`,
    ...percentList([5, 10, 15, 20], {max: 6}),
    needs: ['discount.onOrder', 'discount.onLine'],
  },
  {
    key: 'discount.custom',
    label: 'Allow typed discounts',
    help: 'Off leaves only the quick buttons.',
    words: `allow typed discounts`,
    ...toggle(true),
    needs: ['discount.onOrder', 'discount.onLine'],
  },
  {
    key: 'discount.cashierMaxPct',
    label: 'Largest discount without a manager',
    help: "Above it, all of a bill's discounts together need a manager's PIN; checked again when lines are removed, moved or merged.",
    words: `largest discount without a manager`,
    ...percent(20),
    needs: ['discount.onOrder', 'discount.onLine', 'discount.comps'],
  },
  {
    key: 'discount.requireReason',
    label: 'Ask why for a discount',
    help: 'A reason is needed, and reported.',
    words: `ask why for a discount`,
    ...toggle(false),
    needs: ['discount.onOrder', 'discount.onLine', 'discount.comps'],
  },
  {
    key: 'discount.reasons',
    label: 'Discount reasons',
    help: 'One-tap reasons.',
    words: `discount reasons`,
    ...textList(['Regular guest', 'Staff meal', 'Complaint', 'Promotion'], {
      max: 12,
    }),
    needs: ['discount.onOrder', 'discount.onLine', 'discount.comps'],
  },
]);
