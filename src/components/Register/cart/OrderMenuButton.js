import {useSelector} from 'react-redux';
import IconButton from 'common/IconButton';
import {registerText} from 'localization/register';
import {selectIsEditable} from 'store/register/selectors';
import {useOpenSheet} from '../sheets/useOpenSheet';

export default function OrderMenuButton() {
  const openSheet = useOpenSheet();
  const isEditable = useSelector(selectIsEditable);
  return (
    <IconButton
      icon="ellipsis"
      label={registerText.orderActions}
      disabled={!isEditable}
      onPress={() => openSheet('orderActions')}
    />
  );
}
