import {createSelector} from '@reduxjs/toolkit';
import {partsAround} from 'domain/payments/parts';
import {tenderMethods} from 'domain/payments/suggestions';
import {selectList, selectOrder, selectSettings} from 'store/records/selectors';

export const selectAreTendersHeld = state => state.payment.holds > 0;

export const selectChangeDue = state => state.payment.changeDue;

export const selectIsFromHistory = (state, orderId) =>
  state.payment.billFromHistory === orderId;

export const selectTenderMethods = createSelector(
  [state => selectList(state, 'paymentMethod'), selectSettings],
  tenderMethods,
);

/** A new array each time: compare it with `shallowEqual`. */
export function selectParts(state, orderId) {
  const order = selectOrder(state, orderId);
  return order ? partsAround(order, id => selectOrder(state, id)) : [];
}
