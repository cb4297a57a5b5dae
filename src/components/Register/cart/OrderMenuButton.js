import {useSelector} from 'react-redux';
import IconButton from 'common/controls/IconButton';
import {registerText} from 'localization/register';
import {selectSettings} from 'store/records/selectors';
import {selectCurrentOrder} from 'store/register/selectors';
import {hasOrderActions} from '../actions/orderActions';
import {useOpenSheet} from '../sheets/useOpenSheet';

function selectHasActions(state) {
  const order = selectCurrentOrder(state);
  return Boolean(order) && hasOrderActions(order, selectSettings(state));
}

export default function OrderMenuButton() {
  const openSheet = useOpenSheet();
  const hasActions = useSelector(selectHasActions);
  return (
    <IconButton
      icon="ellipsis"
      label={registerText.orderActions}
      disabled={!hasActions}
      onPress={() => openSheet('orderActions')}
    />
  );
}
