import {createSelector} from '@reduxjs/toolkit';
import {tenderMethods} from 'domain/payments/suggestions';
import {selectList, selectSettings} from 'store/records/selectors';

export const selectAreTendersHeld = state => state.payment.holds > 0;

export const selectChangeDue = state => state.payment.changeDue;

export const selectIsFromHistory = (state, orderId) =>
  state.payment.billFromHistory === orderId;

export const selectKeptEntries = state => state.payment.keptEntries;

export const selectTenderMethods = createSelector(
  [state => selectList(state, 'paymentMethod'), selectSettings],
  tenderMethods,
);
