import {useEffect} from 'react';
import {shallowEqual, useSelector} from 'react-redux';
import {useFlow, useList, useRecord} from 'store/hooks';
import {findDefaults} from 'store/settings/sagas';
import {selectChangedKeys} from 'store/settings/selectors';

/** The keys of the settings that differ from their default. */
export function useChangedKeys() {
  const run = useFlow();
  const outlet = useRecord('outlet', 'outlet');
  const taxes = useList('tax');
  const stored = useList('setting');

  useEffect(() => {
    run(findDefaults);
  }, [run, outlet, taxes, stored]);

  return useSelector(selectChangedKeys, shallowEqual);
}
