import {call, getContext, select, takeEvery} from 'redux-saga/effects';
import {descendantsOf} from 'domain/orders/family';
import {isOpen} from 'domain/orders/status';
import {addressOf, jobOf, PAPERS, receiptJob} from 'domain/printing/jobs';
import {preBillOf, receiptOf, refundSlipOf} from 'domain/printing/receipts';
import {hasOwnSlip} from 'domain/printing/refundSlips';
import {testPageOf} from 'domain/printing/samples';
import {printingText} from 'localization/printing';
import {perform} from 'store/changes/sagas';
import {reportFault} from 'store/context';
import {goTo} from 'store/navigation/sagas';
import {recallBill} from 'store/records/sagas';
import {
  selectAll,
  selectOrder,
  selectSetting,
  selectSettings,
} from 'store/records/selectors';
import {changeStored} from 'store/sync/slice';
import {toastError} from 'store/toasts/sagas';
import {enqueue, printContext} from './queue';

function* hasPrinter(station) {
  const {hasDialog} = yield getContext('printer');
  return hasDialog || Boolean(addressOf(station, yield select(selectSettings)));
}

function* requirePrinter(station = 'receipt') {
  const isThere = yield call(hasPrinter, station);
  if (!isThere) {
    yield call(toastError, printingText.noPrinter);
  }
  return isThere;
}

/** A bill that was split prints as those of its parts that are still to pay. */
export function* printPreBill(...orderIds) {
  const byId = yield select(selectAll, 'order');
  const getOrder = id => byId[id];
  const orders = orderIds
    .map(getOrder)
    .flatMap(order => [order, ...descendantsOf(order, getOrder)])
    .filter(isOpen);
  if (orders.length > 0 && (yield call(requirePrinter))) {
    const context = yield call(printContext);
    yield call(
      enqueue,
      jobOf(
        'receipt',
        orders.map(order => preBillOf(order, context)),
      ),
    );
  }
}

/** A bill's receipt or, with a `refundId`, the slip of that refund. */
export function* printReceipt(orderId, refundId) {
  // As it stands before this print is noted: the first one is no copy.
  const order =
    (yield select(selectOrder, orderId)) ?? (yield call(recallBill, orderId));
  const isAllowed =
    (yield call(requirePrinter)) &&
    (yield call(perform, 'receipt.print', {orderId, refundId})).ok;
  if (isAllowed) {
    const context = yield call(printContext);
    const refund = order.refunds.find(({id}) => id === refundId);
    const document = refund
      ? refundSlipOf(order, refund, context)
      : receiptOf(order, context);
    yield call(enqueue, receiptJob(document, context.settings));
  }
}

export function* printTest(settingKey) {
  const [, station] = settingKey.split('.');
  if (yield call(requirePrinter, station)) {
    yield call(enqueue, jobOf(station, [testPageOf(yield call(printContext))]));
  }
}

export function* printDocument(document) {
  if (yield call(requirePrinter)) {
    yield call(enqueue, jobOf('receipt', [document]));
  }
}

export function* shareDocument(document) {
  const {capture} = yield getContext('printer');
  const share = yield getContext('share');
  const paper = PAPERS[yield select(selectSetting, 'printer.paper')];
  try {
    const uri = yield call(capture, document, paper);
    yield call([share, share.image], {
      name: `${document.title.replace(' · ', ' ')}.png`,
      uri,
    });
  } catch (error) {
    yield call(reportFault, error, 'sharing');
    yield call(toastError, printingText.shareFailed);
  }
}

function* autoPrint({payload: {events}}) {
  const due = events.filter(
    ({type, order, refund}) =>
      type === 'bill.closed' ||
      (type === 'refund.given' && hasOwnSlip(order, refund)),
  );
  const isOn =
    due.length > 0 &&
    (yield select(selectSetting, 'receipt.autoPrint')) &&
    (yield call(hasPrinter, 'receipt'));
  for (const {order, refund} of isOn ? due : []) {
    yield call(printReceipt, order.id, refund?.id);
  }
}

export function* watchAutoPrint() {
  yield takeEvery(changeStored, autoPrint);
}

export function* showPrinterSettings() {
  yield call(goTo, 'Settings', {key: 'printer.receipt'});
}
