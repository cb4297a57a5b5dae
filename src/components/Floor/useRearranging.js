import {useCallback, useState} from 'react';
import {useFocusEffect} from '@react-navigation/native';
import {useHardwareKeys} from 'common/hooks/useHardwareKeys';
import {tableName} from 'domain/orders/names';
import {rearrangeText} from 'localization/floor';
import {rearrange} from 'store/floor/sagas';
import {useFlow} from 'store/hooks';
import {isSeated, TARGETS} from 'widgets/tables/targets';

const IDLE = {};

/** Move and Merge on the Floor: a tap on the table that goes, then one on where it goes. */
export function useRearranging() {
  const run = useFlow();
  const [{kind, table, orderId}, setStep] = useState(IDLE);
  const start = chosen => setStep({kind: chosen});
  const stop = useCallback(() => setStep(IDLE), []);
  useFocusEffect(useCallback(() => stop, [stop]));
  useHardwareKeys({Escape: kind && stop, GoBack: kind && stop});

  async function pick(tapped, summary) {
    if (!table) {
      setStep({kind, table: tapped, orderId: summary.orderId});
    } else if (tapped.id === table.id) {
      start(kind);
    } else if (await run(rearrange, {kind, orderId}, tapped)) {
      stop();
    }
  }

  if (!kind) {
    return {start};
  }
  const text = rearrangeText[kind];
  return {
    kind,
    table,
    start,
    stop,
    pick,
    accepts: table ? TARGETS[kind] : isSeated,
    instruction: table
      ? text.pickTarget(tableName(table.label))
      : text.pickSource,
  };
}
