import {createContext, useContext, useLayoutEffect, useState} from 'react';

/**
 * Inside a phone's or tablet's modal, `put(level, sheet)` draws a further sheet in it, and
 * `put(level)` takes that away. It is null elsewhere, and in a browser.
 */
export const StackContext = createContext(null);

/**
 * A further sheet gets its props one drawing late. A native field that is drawn with its old
 * text even once loses its cursor, so for that drawing it is given what was typed.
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
