import Toast from 'react-native-toast-message';

const SHOWN_MS = 4000;
const SHOWN_WITH_ACTION_MS = 7000;

let current = null;

/** Shows the current toast for the time it has left, as when a sheet opens or closes under it. */
export function resumeToast() {
  const visibilityTime = current ? current.until - Date.now() : 0;
  if (visibilityTime > 0) {
    Toast.show({
      type: 'message',
      props: current.toast,
      visibilityTime,
      onHide: () => (current = null),
    });
  }
}

/** The service through which sagas show a toast. */
export function createToaster() {
  current = null;
  return {
    show(toast) {
      const duration = toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS;
      current = {toast, until: Date.now() + duration};
      resumeToast();
    },
  };
}
