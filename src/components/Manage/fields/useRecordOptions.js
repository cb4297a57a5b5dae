import {useMemo} from 'react';
import {useList} from 'store/hooks';

export function useRecordOptions(kind) {
  const records = useList(kind);
  return useMemo(
    () => records.map(({id, name}) => ({value: id, label: name})),
    [records],
  );
}
