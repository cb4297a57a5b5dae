import {StyleSheet} from 'react-native';
import Button from 'common/controls/Button';
import {registerText} from 'localization/register';
import {colors} from 'theme';
import {useOpenSheet} from '../sheets/useOpenSheet';

export default function OffMenuTile({size}) {
  const openSheet = useOpenSheet();
  return (
    <Button
      icon="plus"
      variant="plain"
      title={registerText.offMenuItem}
      onPress={() => openSheet('offMenu')}
      style={[styles.tile, size]}
    />
  );
}

const styles = StyleSheet.create({
  tile: {borderStyle: 'dashed', borderColor: colors.control},
});
