import {editPayments} from './editPayments.js';
import {beginSettling, closeBill, endSettling} from './settling.js';
import {takePayment} from './takePayment.js';
import {voidBill} from './voidBill.js';

export const payingChanges = {
  'bill.beginSettling': beginSettling,
  'bill.endSettling': endSettling,
  'bill.close': closeBill,
  'bill.void': voidBill,
  'payment.take': takePayment,
  'payment.edit': editPayments,
};
