import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {selectLists} from 'store/admin/selectors';
import {useFormat} from 'store/hooks';
import {selectAll, selectSettings} from 'store/records/selectors';

/** All that a section needs to describe, fill in and read its records. */
export function useCatalogue() {
  const list = useSelector(selectLists);
  const stock = useSelector(state => selectAll(state, 'stock'));
  const settings = useSelector(selectSettings);
  const format = useFormat();
  return useMemo(
    () => ({list, stock, settings, format}),
    [list, stock, settings, format],
  );
}
