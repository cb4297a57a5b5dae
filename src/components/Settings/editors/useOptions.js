import {useMemo} from 'react';
import differenceBy from 'lodash/differenceBy.js';
import {describeValue} from 'domain/settings/describe';
import {useFormat, useList} from 'store/hooks';

/** What a picker offers for a choice: its fixed options, then its records. */
export function useOptions(choice) {
  const format = useFormat();
  const records = useList(choice.recordKind);
  return useMemo(() => {
    const fixed = choice.options.map(value => ({
      value,
      label: describeValue(choice, value, format),
    }));
    const named = records
      .filter(record => record.active !== false)
      .map(({id, name, ratePct}) => ({
        value: id,
        label:
          ratePct === undefined ? name : `${name} (${format.percent(ratePct)})`,
      }));
    return [...differenceBy(fixed, named, 'value'), ...named];
  }, [choice, records, format]);
}
