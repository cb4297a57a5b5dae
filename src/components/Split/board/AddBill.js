import {StyleSheet} from 'react-native';
import Icon from 'common/Icon';
import Text from 'common/Text';
import {useLayout} from 'common/useLayout';
import {splitText} from 'localization/split';
import DropTarget from '../drag/DropTarget';
import DashedButton from './DashedButton';

export default function AddBill({
  position,
  label = splitText.addBill,
  onPress,
}) {
  const {isPhone} = useLayout();
  return (
    <DropTarget position={position}>
      <DashedButton
        label={label}
        onPress={onPress}
        style={isPhone ? styles.wide : styles.tall}>
        <Icon name="plus" />
        <Text variant="label">{splitText.newBill}</Text>
      </DashedButton>
    </DropTarget>
  );
}

const styles = StyleSheet.create({
  wide: {flexDirection: 'row'},
  tall: {flex: 1},
});
