import {useDispatch, useSelector} from 'react-redux';
import {
  selectCurrentOrderId,
  selectLine,
  selectSheet,
} from 'store/register/selectors';
import {sheetClosed} from 'store/register/slice';
import OrderActionsSheet from '../actions/OrderActionsSheet';
import DiscountSheet from '../discount/DiscountSheet';
import AddItemSheet from './AddItemSheet';
import EditLineSheet from './EditLineSheet';
import NoteSheet from './NoteSheet';
import OffMenuSheet from './OffMenuSheet';
import PriceSheet from './PriceSheet';
import QuantitySheet from './QuantitySheet';
import VoidSheet from './VoidSheet';

const SHEETS = {
  addItem: AddItemSheet,
  offMenu: OffMenuSheet,
  editLine: EditLineSheet,
  note: NoteSheet,
  quantity: QuantitySheet,
  price: PriceSheet,
  void: VoidSheet,
  discount: DiscountSheet,
  orderActions: OrderActionsSheet,
};

export default function RegisterSheets() {
  const dispatch = useDispatch();
  const {name, ...subject} = useSelector(selectSheet) ?? {};
  const orderId = useSelector(selectCurrentOrderId);
  const line = useSelector(state => selectLine(state, subject.lineId));
  const OpenSheet = SHEETS[name];
  // Another device can take a line away while its sheet is open.
  if (!OpenSheet || (subject.lineId && !line)) {
    return null;
  }
  return (
    <OpenSheet
      {...subject}
      orderId={orderId}
      line={line}
      onClose={() => dispatch(sheetClosed())}
    />
  );
}
