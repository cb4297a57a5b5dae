import {defineGroup, number, toggle} from '../define.js';

export const stock = defineGroup('Stock', [
  {
    key: 'stock.track',
    label: 'Count stock',
    help: 'Products can have a count that goes down as they are ordered.',
    words: `inventory, track stock, stock control, stock management, stock
      levels, countdown, portions, quantity on hand, limited quantity, deduct,
      stocktake, stock, how many are left`,
    ...toggle(false),
  },
  {
    key: 'stock.allowNegative',
    label: 'Allow negative stock',
    help: 'Keeps selling a product after its count reaches zero.',
    words: `oversell, below zero, minus stock, sell when out of stock, block
      sale at zero, automatically 86, negative inventory, backorder, run out,
      keep selling, stop selling`,
    ...toggle(false),
    needs: ['stock.track'],
  },
  {
    key: 'stock.lowAt',
    label: 'Show what is left from',
    help: 'A product shows how many are left once its count is this low.',
    words: `low stock alert, running low, almost out, nearly sold out,
      remaining portions, threshold, par level, reorder point, minimum stock,
      last few, low inventory warning`,
    ...number(5, {min: 0, max: 999}),
    needs: ['stock.track'],
  },
  {
    key: 'stock.returnOnVoid',
    label: 'Return voided items to stock',
    help: 'Voiding an item that was already sent puts it back in the count. Staff can choose otherwise at each void.',
    words: `restock on void, cancelled items back into inventory, add back,
      restore stock, waste, wastage`,
    ...toggle(false),
    needs: ['stock.track'],
  },
  {
    key: 'stock.returnOnRefund',
    label: 'Return refunded items to stock',
    help: 'Refunding an item puts it back in the count.',
    words: `restock on refund, returned goods back into inventory, add back,
      restore stock`,
    ...toggle(false),
    needs: ['stock.track'],
  },
]);
