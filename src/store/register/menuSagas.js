import {call, put, select} from 'redux-saga/effects';
import {DAY_MS} from 'domain/calendar';
import {bestSellerIds, POPULAR_DAYS} from 'domain/history/bestSellers';
import {opensSheet} from 'domain/menu/modifiers';
import {orderingText} from 'localization/ordering';
import {registerText} from 'localization/register';
import {perform} from 'store/changes/sagas';
import {now, today} from 'store/context';
import {goTo} from 'store/navigation/sagas';
import {askToConfirm} from 'store/prompts/sagas';
import {readHeldBills} from 'store/records/sagas';
import {selectSetting, selectSettings} from 'store/records/selectors';
import {toastError} from 'store/toasts/sagas';
import {addItem} from './lineSagas';
import {
  selectDishName,
  selectModifierGroups,
  selectTile,
} from './menuSelectors';
import {popularFound, sheetOpened} from './slice';

export function* toggleSoldOut(product) {
  const {id: productId, available} = product;
  const name = yield select(selectDishName, product);
  const prompt = available
    ? registerText.soldOutPrompt(name)
    : registerText.onSalePrompt(name);
  if (yield call(askToConfirm, prompt)) {
    yield call(perform, 'product.setAvailable', {
      productId,
      available: !available,
    });
  }
}

/** A tap on a product's tile. */
export function* pickProduct(product) {
  const groups = yield select(selectModifierGroups, product.id);
  if (!product.available) {
    yield call(toggleSoldOut, product);
  } else if ((yield select(selectTile, product)).isSoldOut) {
    const name = yield select(selectDishName, product);
    yield call(toastError, orderingText.soldOut(name));
  } else if (opensSheet(groups, yield select(selectSettings))) {
    yield put(sheetOpened({name: 'addItem', productId: product.id}));
  } else {
    yield call(addItem, {productId: product.id});
  }
}

export function* goToProducts() {
  yield call(goTo, 'Manage', {
    section: 'products',
    add: true,
  });
}

export function* findPopular() {
  const day = yield call(today);
  const isKnown = day === (yield select(state => state.register.popular.day));
  if (!isKnown && (yield select(selectSetting, 'menu.popular'))) {
    const since = (yield call(now)) - POPULAR_DAYS * DAY_MS;
    const bills = yield call(readHeldBills, {since});
    yield put(popularFound({day, productIds: bestSellerIds(bills, day)}));
  }
}
