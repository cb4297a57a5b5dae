import {
  createContext,
  useContext,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import {InSightContext} from 'common/layout/shellContexts';
import {useIsOnTop} from './layers';
import {offerPlace, toastFor, watchToasts} from './toaster';

/** The component that draws a toast, handed in so that the first screen need not load it. */
export const ToastHostContext = createContext(null);

/**
 * A place where a toast covers no control: over a `title`, in the free room `overSheet`, or
 * in a `row` of its own, which is at the `top` of a page that has no other.
 */
export default function ToastPlace({kind}) {
  const ToastHost = useContext(ToastHostContext);
  const isInSight = useContext(InSightContext);
  const isOffered = useIsOnTop() && isInSight;
  const [place] = useState({kind});
  useLayoutEffect(
    () => (isOffered ? offerPlace(place) : undefined),
    [isOffered, place],
  );
  const toast = useSyncExternalStore(watchToasts, () => toastFor(place));
  return toast && <ToastHost key={toast.until} toast={toast} place={place} />;
}
