import {choice, defineGroup, number, toggle} from '../define.js';

export const splitting = defineGroup('Splitting bills', [
  {
    key: 'split.byItem',
    label: 'Split by item',
    help: 'Lets each guest pay for the items that they had.',
    words: `separate checks, itemised split, pay for own food, move items
      between bills, split by dish, go Dutch, split the bill, everyone pays
      for what they ate, each guest pays for what they ordered, pay separately`,
    ...toggle(true),
  },
  {
    key: 'split.equal',
    label: 'Split equally',
    help: 'Lets a bill be divided into equal parts.',
    words: `split evenly, even split, equal shares, in half, 50/50, three
      ways, per person, by number of guests, split the bill, go Dutch`,
    ...toggle(true),
  },
  {
    key: 'split.byAmount',
    label: 'Split by amount',
    help: 'Lets a bill be divided into amounts that staff type.',
    words: `custom split, uneven, unequal, different amounts, specific amount,
      by value, partial, split the bill, split payment, part payment`,
    ...toggle(true),
  },
  {
    key: 'split.firstMode',
    label: 'Split mode shown first',
    help: 'The way of splitting that the Split screen opens on.',
    words: `default split method, preferred split type, usual way to split,
      starting mode`,
    ...choice('by item', ['by item', 'equal', 'by amount']),
    needs: ['split.byItem', 'split.equal', 'split.byAmount'],
  },
  {
    key: 'split.maxBills',
    label: 'Most bills in one split',
    help: 'The largest number of bills that one bill can be split into.',
    words: `maximum splits, split limit, how many ways, number of separate
      checks, cap, too many splits`,
    ...number(20, {min: 2, max: 50}),
    needs: ['split.byItem', 'split.equal', 'split.byAmount'],
  },
  {
    key: 'split.remainder',
    label: 'Left-over cents',
    help: 'Who pays the cents that remain when a bill does not divide evenly.',
    words: `remainder, odd cent, extra penny, leftover, split rounding
      difference, uneven cents, distribute`,
    ...choice('first bill', ['first bill', 'spread']),
    needs: ['split.equal'],
  },
  {
    key: 'split.printAll',
    label: 'Print each bill after a split',
    help: 'Prints every guest’s bill as soon as a split is made.',
    words: `print all split checks automatically, separate printouts,
      individual bills, a copy for each guest, split receipts`,
    ...toggle(false),
    needs: ['split.byItem', 'split.equal', 'split.byAmount'],
  },
]);
