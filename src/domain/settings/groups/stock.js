import {defineGroup, number, toggle} from '../define.js';

export const stock = defineGroup('Stock', [
  {
    key: 'stock.track',
    label: 'Count stock',
    help: 'Products take an optional count that falls as they are ordered.',
    words: `count stock`,
    ...toggle(false),
  },
  {
    key: 'stock.allowNegative',
    label: 'Allow negative stock',
    help: 'Off, a product at 0 is sold out.',
    words: `allow negative stock`,
    ...toggle(false),
    needs: ['stock.track'],
  },
  {
    key: 'stock.lowAt',
    label: 'Show what is left from',
    help: '"3 left" on the tile.',
    words: `show what is left from`,
    ...number(5, {min: 0, max: 999}),
    needs: ['stock.track'],
  },
  {
    key: 'stock.returnOnVoid',
    label: 'Return voided items to stock',
    help: 'For sent lines; unsent ones always return.',
    words: `return voided items to stock`,
    ...toggle(false),
    needs: ['stock.track'],
  },
  {
    key: 'stock.returnOnRefund',
    label: 'Return refunded items to stock',
    help: 'For refunds by line.',
    words: `return refunded items to stock`,
    ...toggle(false),
    needs: ['stock.track'],
  },
]);
