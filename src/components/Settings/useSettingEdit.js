import isEqual from 'lodash/isEqual.js';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useSelector} from 'react-redux';
import {fromTyped} from 'domain/settings/typing';
import {useFlow, useFormat} from 'store/hooks';
import {resetSetting, saveSetting, tellNotSaved} from 'store/settings/sagas';
import {selectShownSetting} from 'store/settings/selectors';

const withEntry = (list, entry, replaced) =>
  list.includes(replaced)
    ? list.map(each => (each === replaced ? entry : each))
    : [...list, entry];

/** Why a row's last save failed. A row that leaves the screen says it in a toast instead. */
function useFailure(key, stored) {
  const run = useFlow();
  const [failure, setFailure] = useState();
  // A ref, as a blur and the tap that unmounts the row can arrive with no render between them.
  const row = useRef({}).current;

  function fail(result) {
    row.untold = result?.isTyped ? result : undefined;
    setFailure(result);
    if (result && row.isGone) {
      run(tellNotSaved, key, result);
    }
  }

  const tellOnLeaving = useEffectEvent(() => {
    row.isGone = true;
    if (row.untold) {
      run(tellNotSaved, key, row.untold);
      row.untold = undefined;
    }
  });
  useEffect(() => {
    row.isGone = false;
    return () => tellOnLeaving();
  }, [row]);

  // Clear the failure when the value changes: a save whose answer was lost may arrive by sync.
  const dropIfOutdated = useEffectEvent(() => fail(undefined));
  const isSettled =
    Boolean(failure?.inDoubt) && isEqual(failure.inDoubt.value, stored);
  useEffect(() => dropIfOutdated(), [stored]);
  useEffect(() => {
    if (isSettled) {
      dropIfOutdated();
    }
  }, [isSettled]);

  return [failure?.message, fail];
}

/**
 * One row's value and the ways to change it, which resolve with whether they saved.
 * A new value shows at once, and gives way to the stored one if it is refused.
 */
export function useSettingEdit(setting, onChange) {
  const run = useFlow();
  const format = useFormat();
  const stored = useSelector(state => selectShownSetting(state, setting.key));
  const [unsaved, setUnsaved] = useState();
  const [error, fail] = useFailure(setting.key, stored);
  const lastSave = useRef(Promise.resolve());
  const value = unsaved ?? stored;

  function report(result, isTyped) {
    fail(result.ok ? undefined : {...result, isTyped});
    if (result.ok) {
      onChange(setting);
    }
    return result.ok;
  }

  // One at a time, so that quick taps reach the server in their order.
  async function inTurn(flow, next) {
    const seen = setting.item && value;
    const saving = lastSave.current.then(() =>
      run(flow, setting.key, next, seen),
    );
    lastSave.current = saving;
    const result = await saving;
    if (lastSave.current === saving) {
      setUnsaved(undefined);
    }
    return result;
  }

  return {
    value,
    error,
    clearError: () => fail(undefined),
    reset: async () => report(await inTurn(resetSetting)),
    async save(next) {
      setUnsaved(next);
      return report(await inTurn(saveSetting, next));
    },
    /** Typed text replaces the value, or joins it if that is a list: at its end, or in an entry's place. */
    async saveTyped(text, replaced) {
      const typed = fromTyped(setting.item ?? setting, text, format);
      const next = setting.item
        ? withEntry(value, typed.value, replaced)
        : typed.value;
      const result = typed.error
        ? {ok: false, message: typed.error}
        : await inTurn(saveSetting, next);
      return report(result, true);
    },
  };
}
