/**
 * A printer is `{hasDialog, retryPauseMs?, print(request), capture(document, paper)}`. This one
 * keeps what it is given in `printed`, and fails while `isReachable` is false.
 */
export function createLocalPrinter() {
  const printer = {
    hasDialog: false,
    retryPauseMs: 0,
    isReachable: true,
    printed: [],
    async print(request) {
      if (!printer.isReachable) {
        throw new Error('Printer not reachable');
      }
      printer.printed.push(request);
    },
    capture: async document =>
      `data:application/json,${JSON.stringify(document)}`,
  };
  return printer;
}
