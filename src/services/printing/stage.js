import pLimit from 'p-limit';

const inTurn = pLimit(1);
const listeners = new Set();
let staged = null;

function setStaged(value) {
  staged = value;
  listeners.forEach(listener => listener());
}

/** Where a document is drawn out of sight, so that it can be captured or printed. */
export const stage = {
  current: () => staged,
  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

let drawings = 0;

/** Has the app draw a document at the paper's width, and calls `handle` with its view. */
export const withDrawn = (document, paper, handle) =>
  inTurn(async () => {
    try {
      drawings += 1;
      const view = await new Promise(onDrawn =>
        setStaged({key: drawings, document, paper, onDrawn}),
      );
      return await handle(view);
    } finally {
      setStaged(null);
    }
  });
