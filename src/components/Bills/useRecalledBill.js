import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import {useFlow, useRecord} from 'store/hooks';
import {recallBill} from 'store/records/sagas';
import {selectOnline} from 'store/sync/selectors';

/** A bill shows at once from the list's copy, and can be changed once it `isHeld` in memory. */
export function useRecalledBill(orderId, listed) {
  const run = useFlow();
  const isOnline = useSelector(selectOnline);
  const held = useRecord('order', orderId);
  const isHeld = Boolean(held);
  const [missingId, setMissingId] = useState(null);

  useEffect(() => {
    if (orderId) {
      run(recallBill, orderId).then(found =>
        setMissingId(found ? null : orderId),
      );
    }
  }, [run, orderId, isHeld, isOnline]);

  return {
    order: held ?? listed.find(({id}) => id === orderId),
    isHeld,
    isOutOfReach: !isHeld && missingId === orderId,
  };
}
