/** A Redux store that keeps giving the same state until `catchUp()` is called. */
export function createStoreView(store) {
  const listeners = new Set();
  let state = store.getState();
  return {
    ...store,
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    catchUp() {
      if (state !== store.getState()) {
        state = store.getState();
        listeners.forEach(listener => listener());
      }
    },
  };
}
