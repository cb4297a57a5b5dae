import {call, select} from 'redux-saga/effects';
import {isEditable} from 'domain/orders/status';
import {attentionText} from 'localization/attention';
import {perform} from 'store/changes/sagas';
import {goTo} from 'store/navigation/sagas';
import {askToConfirm} from 'store/prompts/sagas';
import {selectOrder} from 'store/records/selectors';
import {showOrder} from 'store/register/sagas';
import {toast} from 'store/toasts/sagas';

export function* resolveEntry({id, orderId}, resolution, billId) {
  return yield call(perform, 'attention.resolve', {
    attentionId: id,
    orderId: orderId ?? undefined,
    resolution,
    billId,
  });
}

export function* withdrawDiscrepancy(entry) {
  if (yield call(askToConfirm, attentionText.confirmWithdrawn)) {
    yield call(resolveEntry, entry, 'withdrawn');
  }
}

/** Takes money off the list, and says where it is found if the guest returns. */
export function* leaveMoney(entry) {
  if ((yield call(resolveEntry, entry, 'seen')).ok) {
    yield call(toast, {tone: 'info', message: attentionText.findLater});
  }
}

/** An order that is still being taken opens on the Register, any other in Bills. */
export function* showEntryBill({orderId}) {
  const order = yield select(selectOrder, orderId);
  if (order && isEditable(order)) {
    yield call(showOrder, orderId);
  } else {
    yield call(goTo, 'Bills', {orderId});
  }
}
