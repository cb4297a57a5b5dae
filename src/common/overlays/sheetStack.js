import {createContext, useContext, useLayoutEffect, useState} from 'react';

/**
 * Inside a phone's or tablet's modal, `put(level, sheet)` draws a further sheet in it, and
 * `put(level)` takes that away. It is null elsewhere, and in a browser.
 */
export const StackContext = createContext(null);

/**
 * A sheet over another gets its props one render late, and a native field that renders old text
 * loses its cursor. For that one render, this gives the field what was just typed.
 */
export function useTypedText({value, onChangeText}) {
  const isLate = useContext(StackContext) !== null;
  const [typed, setTyped] = useState(null);
  useLayoutEffect(() => {
    if (typed !== null) {
      setTyped(null);
    }
  }, [typed]);
  const type = text => {
    setTyped(text);
    onChangeText?.(text);
  };
  return isLate ? {value: typed ?? value, onChangeText: type} : null;
}
