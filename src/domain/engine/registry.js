import {exemptFromTax, waiveService} from '../changes/adjusting/charges.js';
import {giveRefund} from '../changes/adjusting/giveRefund.js';
import {setDiscount} from '../changes/adjusting/setDiscount.js';
import {redateBill} from '../changes/attention/redateBill.js';
import {resolveAttention} from '../changes/attention/resolveAttention.js';
import {addLine} from '../changes/ordering/addLine.js';
import {editLine, setPrice} from '../changes/ordering/editLine.js';
import {fireCourse, sendToKitchen} from '../changes/ordering/kitchen.js';
import {mergeOrder} from '../changes/ordering/mergeOrder.js';
import {moveLines} from '../changes/ordering/moveLines.js';
import {moveOrder} from '../changes/ordering/moveOrder.js';
import {
  admitStaff,
  dropOrder,
  handOver,
  openOrder,
  setGuests,
} from '../changes/ordering/orders.js';
import {removeLine, voidLine} from '../changes/ordering/removeLine.js';
import {setAvailable} from '../changes/ordering/setAvailable.js';
import {editPayments} from '../changes/paying/editPayments.js';
import {
  beginSettling,
  closeBill,
  endSettling,
} from '../changes/paying/settling.js';
import {takePayment} from '../changes/paying/takePayment.js';
import {voidBill} from '../changes/paying/voidBill.js';
import {printReceipt} from '../changes/printing/printReceipt.js';
import {restoreRecord} from '../changes/restoring/restoreRecord.js';
import {makeSplit} from '../changes/splitting/makeSplit.js';
import {undoSplit} from '../changes/splitting/undoSplit.js';
import {pinFailed, pinPassed} from '../changes/staff/pinAttempts.js';

/**
 * Every kind of change, by type. Each declares `schema` and `apply(tx, payload)`, and may declare:
 * - `reads`: by payload field, the kind of record that it names. `orderId` is understood.
 * - `rescue(tx, payload, refusal)`: keeps its food or money when it is refused on replay
 * - `money.bookedOn(order)`: the amounts that it books. Any that a replay does not book are kept
 *   as a discrepancy, unless it is applied and `money.overwrites` what was booked before.
 * - `money.payout(tx, payload)`: `{cents, sources(order)?}`, for a change that has no `moved`
 * - `tally`: how to notice that it added up with another device's change
 * - `fillsBill`: it brings lines to a bill, and so is held to the limits in `orders/room.js`
 * - `storeFirst`: it shows only once it is stored, as every change that moves money must
 * - `needsNoStaff`: nobody need be signed in; `printsVoidTicket`: it cancels a whole bill's food
 */
export const HANDLERS = new Map(
  Object.entries({
    'order.open': openOrder,
    'order.drop': dropOrder,
    'order.setGuests': setGuests,
    'order.handOver': handOver,
    'order.admit': admitStaff,
    'order.move': moveOrder,
    'order.merge': mergeOrder,
    'order.moveLines': moveLines,
    'line.add': addLine,
    'line.remove': removeLine,
    'line.edit': editLine,
    'line.setPrice': setPrice,
    'line.void': voidLine,
    'kitchen.send': sendToKitchen,
    'kitchen.fire': fireCourse,
    'product.setAvailable': setAvailable,
    'discount.set': setDiscount,
    'service.waive': waiveService,
    'tax.exempt': exemptFromTax,
    'refund.give': giveRefund,
    'split.make': makeSplit,
    'split.undo': undoSplit,
    'bill.beginSettling': beginSettling,
    'bill.endSettling': endSettling,
    'bill.close': closeBill,
    'bill.void': voidBill,
    'bill.redate': redateBill,
    'payment.take': takePayment,
    'payment.edit': editPayments,
    'receipt.print': printReceipt,
    'staff.pinFailed': pinFailed,
    'staff.pinPassed': pinPassed,
    'attention.resolve': resolveAttention,
    'record.restore': restoreRecord,
  }),
);
