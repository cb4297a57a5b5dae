import {useEffect, useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import isEqual from 'lodash/isEqual.js';
import {useFlow, useList, useRecord} from 'store/hooks';
import {selectSettings} from 'store/records/selectors';
import {readDefaults} from 'store/settings/sagas';

/** The keys of the settings that differ from their default. */
export function useChangedKeys() {
  const run = useFlow();
  const settings = useSelector(selectSettings);
  const outlet = useRecord('outlet', 'outlet');
  const taxes = useList('tax');
  const [defaults, setDefaults] = useState({});

  useEffect(() => {
    run(readDefaults).then(setDefaults);
  }, [run, outlet, taxes]);

  return useMemo(
    () =>
      Object.keys(defaults).filter(
        key => !isEqual(settings[key], defaults[key]),
      ),
    [settings, defaults],
  );
}
