import {isActiveManager} from '../src/domain/catalogue/roles.js';
import {isEditable} from '../src/domain/orders/status.js';
import {
  selectAll,
  selectList,
  selectOpenOrders,
  selectRecord,
} from '../src/store/records/selectors.js';
import {selectOpenAttention} from '../src/store/sync/selectors.js';
import {nextTap, tapOn} from '../test/ledger/taps/index.js';

// Few products, so that devices keep running into each other.
export const PRODUCTS = ['soup', 'pasta', 'wine', 'burger'];

function nextStep(device) {
  const {random} = device.world;
  const turn = {
    random,
    id: device.services.ids.next(),
    orders: Object.values(device.select(selectAll, 'order')),
    products: PRODUCTS.map(id => device.select(selectRecord, 'product', id)),
    attention: device.select(selectOpenAttention),
  };
  const taking = device.select(selectOpenOrders).filter(isEditable);
  if (taking.length === 0 && random.chance(60)) {
    return tapOn('order.open', turn);
  }
  // Without food on them, most bills would suit nothing else.
  return taking.length > 0 && random.chance(25)
    ? tapOn('line.add', {...turn, order: random.pick(taking)})
    : nextTap(turn);
}

/** One random tap. It is not awaited: the next may come before this one is stored. */
export function tap(device) {
  if (device.getReady()) {
    device.perform(...nextStep(device));
  }
}

export function answerTo({kind}, device) {
  if (kind === 'manager') {
    return device.select(selectList, 'staff').find(isActiveManager).id;
  }
  return kind === 'text' ? 'Simulated' : true;
}
