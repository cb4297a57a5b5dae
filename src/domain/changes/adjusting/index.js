import {exemptFromTax, waiveService} from './charges.js';
import {giveRefund} from './giveRefund.js';
import {setDiscount} from './setDiscount.js';

export const adjustingChanges = {
  'discount.set': setDiscount,
  'service.waive': waiveService,
  'tax.exempt': exemptFromTax,
  'refund.give': giveRefund,
};
