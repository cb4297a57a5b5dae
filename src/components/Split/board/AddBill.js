import {StyleSheet} from 'react-native';
import {useLayout} from 'common/hooks/useLayout';
import Icon from 'common/primitives/Icon';
import Text from 'common/primitives/Text';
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
