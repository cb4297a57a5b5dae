import {useDispatch} from 'react-redux';
import {sheetOpened} from 'store/register/slice';

/** Returns `openSheet(name, subject)`, for the sheets that RegisterSheets draws. */
export function useOpenSheet() {
  const dispatch = useDispatch();
  return (name, subject) => dispatch(sheetOpened({name, ...subject}));
}
