import {useContext} from 'react';
import {CarriedContext} from './DragArea';

/** A list's `windowSize`. During a drag it keeps every row, as the gesture lives in one of them. */
export const useWindowSize = atRest =>
  useContext(CarriedContext) ? Infinity : atRest;
