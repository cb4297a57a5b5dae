import {
  createContext,
  useContext,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import maxBy from 'lodash/maxBy.js';

// The page and the sheets open over it. Prompts and toasts are drawn in the topmost.
const PAGE = {level: 0, hostsPrompts: true};
const open = new Set([PAGE]);
const watchers = new Set();
let lastLevel = 0;

export const LayerContext = createContext(PAGE);

/** The element that draws prompts. It is null inside a prompt. */
export const PromptsContext = createContext(null);

function watch(onChange) {
  watchers.add(onChange);
  return () => watchers.delete(onChange);
}

const announce = () => watchers.forEach(onChange => onChange());

/** Adds a layer above all others for as long as the caller is mounted. */
export function useNewLayer() {
  const hostsPrompts = useContext(PromptsContext) !== null;
  const [layer] = useState(() => ({level: ++lastLevel, hostsPrompts}));
  useLayoutEffect(() => {
    open.add(layer);
    announce();
    return () => {
      open.delete(layer);
      announce();
    };
  }, [layer]);
  return layer;
}

/** Whether a layer is the topmost of those that pass `counts`. */
export const useIsLayerOnTop = (layer, counts = Boolean) =>
  useSyncExternalStore(
    watch,
    () => maxBy([...open].filter(counts), 'level') === layer,
  );

/** Whether the caller's own layer is the topmost. */
export const useIsOnTop = counts =>
  useIsLayerOnTop(useContext(LayerContext), counts);
