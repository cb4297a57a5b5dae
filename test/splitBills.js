import {itemText} from '../src/domain/orders/lineText.js';
import {billedLines} from '../src/domain/totals.js';
import {BILL} from './bills.js';

export const equally = count => ({mode: 'equal', count});

export const pct = value => ({type: 'pct', value});

export const amount = value => ({type: 'amount', value});

export const on = (till, {id}, type, payload) =>
  till.make(type, {orderId: id, ...payload});

export const voidOn = (till, bill, lineId, qty) =>
  on(till, bill, 'line.void', {lineId, qty, reason: 'Never came'});

export const itemsOf = bill => billedLines(bill).map(itemText);

export const parentOf = till => till.order(BILL.orderId);

export const soupsLeft = till => till.get('stock', 'soup').count;

export const COUNTED = {
  settings: {'stock.track': true, 'stock.returnOnVoid': true},
  records: {stock: [{id: 'soup', count: 10}]},
};
