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
    help: 'Shows the Discount button, which takes money off a whole bill.',
    words: `order discount, check level discount, entire bill, global
      discount, discount the total, money off, turn off discounts, coupon,
      voucher, promotion, discounts`,
    ...toggle(true),
  },
  {
    key: 'discount.onLine',
    label: 'Allow item discounts',
    help: 'Lets staff take money off a single item.',
    words: `line discount, item level discount, discount one dish, individual
      product discount, per item, markdown`,
    ...toggle(true),
  },
  {
    key: 'discount.comps',
    label: 'Allow items on the house',
    help: 'Lets staff give an item for free and keep it on the bill.',
    words: `comp, comped, complimentary, freebie, free drink, free meal, give
      away, no charge, gratis, FOC, birthday treat`,
    ...toggle(true),
  },
  {
    key: 'discount.presets',
    label: 'Quick discount buttons',
    help: 'The percentages offered with one tap when giving a discount.',
    words: `preset discounts, predefined, discount percentages, shortcuts,
      standard discounts, happy hour, senior, student, military, employee
      discount, percent off`,
    ...percentList([5, 10, 15, 20], {max: 6}),
    needs: ['discount.onOrder', 'discount.onLine'],
  },
  {
    key: 'discount.custom',
    label: 'Allow typed discounts',
    help: 'Lets staff type any discount instead of only tapping the quick buttons.',
    words: `custom discount, open discount, manual discount, variable, own
      amount, fixed amount off, only presets, arbitrary, type any discount`,
    ...toggle(true),
    needs: ['discount.onOrder', 'discount.onLine'],
  },
  {
    key: 'discount.cashierMaxPct',
    label: 'Largest discount without a manager',
    help: 'When a bill’s discounts add up to more than this, a manager’s PIN is needed.',
    words: `discount limit, maximum discount, cap, cashier allowance, discount
      approval, discount permission, who can discount, staff give too much
      off, restrict discounts, threshold`,
    ...percent(20),
    needs: ['discount.onOrder', 'discount.onLine', 'discount.comps'],
  },
  {
    key: 'discount.requireReason',
    label: 'Ask why for a discount',
    help: 'Staff must give a reason for each discount, and reports show it.',
    words: `require discount reason, mandatory comment, explain, justify, comp
      reason, track why discounts are given, audit`,
    ...toggle(false),
    needs: ['discount.onOrder', 'discount.onLine', 'discount.comps'],
  },
  {
    key: 'discount.reasons',
    label: 'Discount reasons',
    help: 'The reasons offered with one tap when giving a discount.',
    words: `list of discount reasons, reason codes, comp reasons, discount
      types, discount names, staff meal, complaint, loyalty`,
    ...textList(['Regular guest', 'Staff meal', 'Complaint', 'Promotion'], {
      max: 12,
    }),
    needs: ['discount.onOrder', 'discount.onLine', 'discount.comps'],
  },
]);
