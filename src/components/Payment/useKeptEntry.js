import {useEffect, useState} from 'react';
import {useStore} from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import {keepEntry} from 'store/payment/sagas';
import {selectKeptEntries} from 'store/payment/selectors';

/** State that waits for the waiter who leaves this bill's Payment screen and comes back. */
export function useKeptEntry(orderId, resume) {
  const store = useStore();
  const [entry, setEntry] = useState(() =>
    resume(selectKeptEntries(store.getState())[orderId]),
  );
  // Saved to the store only on leaving, so that a key press runs no selectors.
  const keep = useLatestCallback(() => store.run(keepEntry, orderId, entry));
  useEffect(() => keep, [keep]);
  return [entry, setEntry];
}
