const SHOWN_MS = 4000;
const SHOWN_WITH_ACTION_MS = 7000;

let current = null;
let draw;

function drawCurrent() {
  const visibilityTime = current ? current.until - Date.now() : 0;
  if (visibilityTime > 0) {
    draw?.({
      type: 'message',
      props: current.toast,
      visibilityTime,
      onHide: () => (current = null),
    });
  }
}

/** A new host, as when a sheet opens or closes, shows the current toast for the time it has left. */
export function hostToasts(show) {
  draw = show;
  drawCurrent();
}

/** The service through which sagas show a toast. */
export function createToaster() {
  current = null;
  return {
    show(toast) {
      const duration = toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS;
      current = {toast, until: Date.now() + duration};
      drawCurrent();
    },
  };
}
