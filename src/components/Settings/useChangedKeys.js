import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import {useFlow, useList, useRecord} from 'store/hooks';
import {readDefaults} from 'store/settings/sagas';
import {selectChangedKeys} from 'store/settings/selectors';

/** The keys of the settings that differ from their default. */
export function useChangedKeys() {
  const run = useFlow();
  const outlet = useRecord('outlet', 'outlet');
  const taxes = useList('tax');
  const [defaults, setDefaults] = useState({});

  useEffect(() => {
    run(readDefaults).then(setDefaults);
  }, [run, outlet, taxes]);

  return useSelector(state => selectChangedKeys(state, defaults));
}
