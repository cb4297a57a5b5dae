import {useEffect, useRef, useState} from 'react';
import {useSelector} from 'react-redux';
import {fromTyped} from 'domain/settings/typing';
import {useFlow, useFormat} from 'store/hooks';
import {resetSetting, saveSetting, tellNotSaved} from 'store/settings/sagas';
import {selectShownSetting} from 'store/settings/selectors';

function useInSight() {
  const inSight = useRef(false);
  useEffect(() => {
    inSight.current = true;
    return () => {
      inSight.current = false;
    };
  }, []);
  return inSight;
}

/**
 * One row's value and the ways to change it, which resolve with whether they saved.
 * A new value shows at once, and gives way to the stored one if it is refused.
 */
export function useSettingEdit(setting, onChange) {
  const run = useFlow();
  const format = useFormat();
  const stored = useSelector(state => selectShownSetting(state, setting.key));
  const inSight = useInSight();
  const [unsaved, setUnsaved] = useState();
  const [error, setError] = useState();
  const lastSave = useRef(Promise.resolve());

  function report({ok, message}) {
    setError(message);
    if (ok) {
      onChange(setting);
    } else if (!inSight.current) {
      run(tellNotSaved, setting.key, message);
    }
    return ok;
  }

  // One at a time, so that quick taps reach the server in their order.
  async function inTurn(flow, value) {
    const saving = lastSave.current.then(() => run(flow, setting.key, value));
    lastSave.current = saving;
    const result = await saving;
    if (lastSave.current === saving) {
      setUnsaved(undefined);
    }
    return report(result);
  }

  const value = unsaved ?? stored;
  return {
    value,
    error,
    clearError: () => setError(undefined),
    reset: () => inTurn(resetSetting),
    save(next) {
      setUnsaved(next);
      return inTurn(saveSetting, next);
    },
    /** Typed text replaces the value, or joins it if that is a list. */
    async saveTyped(text) {
      const typed = fromTyped(setting.item ?? setting, text, format);
      return typed.error
        ? report({ok: false, message: typed.error})
        : inTurn(
            saveSetting,
            setting.item ? [...value, typed.value] : typed.value,
          );
    },
  };
}
