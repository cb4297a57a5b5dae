import {useSelector} from 'react-redux';
import {selectDishName} from 'store/register/menuSelectors';

export const useDishName = item =>
  useSelector(state => selectDishName(state, item));
