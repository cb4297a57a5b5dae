import {useCallback} from 'react';
import {shallowEqual, useSelector, useStore} from 'react-redux';
import {orderName} from 'domain/orders/names';
import {selectParts} from 'store/split/selectors';
import {perform} from './changes/sagas';
import {
  selectFormat,
  selectList,
  selectRecord,
  selectSetting,
} from './records/selectors';

/** Returns `run(saga, ...args)`, which starts a flow and resolves with its result. */
export const useFlow = () => useStore().run;

export function usePerform() {
  const run = useFlow();
  return useCallback((...args) => run(perform, ...args), [run]);
}

export const useSetting = key =>
  useSelector(state => selectSetting(state, key));

export const useFormat = () => useSelector(selectFormat);

export const useRecord = (kind, id) =>
  useSelector(state => selectRecord(state, kind, id));

export const useList = kind => useSelector(state => selectList(state, kind));

/** Returns `titleOf(order)`: what staff call it, such as "T4" or "Takeaway A12". */
export function useOrderTitle() {
  const takeawayLabel = useSetting('order.takeawayLabel');
  return order => orderName(order, takeawayLabel);
}

/** All the parts of the split that a bill belongs to. */
export const useParts = orderId =>
  useSelector(state => selectParts(state, orderId), shallowEqual);
