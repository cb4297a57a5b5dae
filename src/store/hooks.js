import {useCallback} from 'react';
import {useSelector, useStore} from 'react-redux';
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
