import {addLine} from './addLine.js';
import {editLine, setPrice} from './editLine.js';
import {fireCourse, sendToKitchen} from './kitchen.js';
import {mergeOrder} from './mergeOrder.js';
import {moveLines} from './moveLines.js';
import {moveOrder} from './moveOrder.js';
import {
  admitStaff,
  dropOrder,
  handOver,
  openOrder,
  setGuests,
} from './orders.js';
import {removeLine, voidLine} from './removeLine.js';
import {setAvailable} from './stock.js';

export {prepareToSettle, SEND_FIELDS, sendOnPayment} from './kitchen.js';
export {mergeOrders} from './mergeOrder.js';
export {withdrawLines} from './removeLine.js';

export const orderingChanges = {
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
};
