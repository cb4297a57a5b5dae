import {call, select} from 'redux-saga/effects';
import {isEditable} from 'domain/orders/status';
import {goTo} from 'store/navigation/sagas';
import {selectOrder} from 'store/records/selectors';
import {showOrder} from 'store/register/sagas';

/** An order that is still being taken opens on the Register, any other in Bills. */
export function* showEntryBill({orderId}) {
  const order = yield select(selectOrder, orderId);
  if (order && isEditable(order)) {
    yield call(showOrder, orderId);
  } else {
    yield call(goTo, 'Bills', {orderId});
  }
}
