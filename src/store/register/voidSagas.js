import {call, put, select} from 'redux-saga/effects';
import {isSent} from 'domain/orders/lines';
import {itemText} from 'domain/orders/lineText';
import {registerText} from 'localization/register';
import {perform} from 'store/changes/sagas';
import {today} from 'store/context';
import {ask} from 'store/prompts/sagas';
import {selectOrder, selectSetting} from 'store/records/selectors';
import {changeLine} from './lineSagas';
import {selectIsCounted} from './menuSelectors';
import {sheetOpened} from './slice';

/** The void sheet opens only if it has something to ask: how many, or what becomes of the stock. */
export function* startVoid({id: lineId, productId, qty}) {
  if (qty > 1 || (yield select(selectIsCounted, productId))) {
    yield put(sheetOpened({name: 'void', lineId}));
  } else {
    yield call(changeLine, 'line.void', lineId);
  }
}

/** An earlier day's food is long gone. */
function selectCountedDishes(state, orderId, day) {
  const {lines, closed} = selectOrder(state, orderId);
  return closed && closed.day !== day
    ? []
    : lines.filter(
        line => isSent(line) && selectIsCounted(state, line.productId),
      );
}

export function* voidBill(orderId) {
  const dishes = yield select(selectCountedDishes, orderId, yield call(today));
  if (dishes.length === 0) {
    return yield call(perform, 'bill.void', {orderId});
  }
  const restock = yield call(ask, {
    kind: 'toggle',
    ...registerText.restockPrompt(dishes.map(itemText)),
    value: yield select(selectSetting, 'stock.returnOnVoid'),
  });
  return restock === undefined
    ? {ok: false}
    : yield call(perform, 'bill.void', {orderId, restock});
}
