import {useContext} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import IconButton from 'common/controls/IconButton';
import Badge from 'common/display/Badge';
import {OpenDrawerContext} from 'common/layout/shellContexts';
import {commonText} from 'localization/common';
import {selectAttentionCount} from 'store/attention/selectors';
import {spacing} from 'theme';

/** Opens the drawer on a phone, and is nothing on a tablet. */
export default function DrawerButton() {
  const openDrawer = useContext(OpenDrawerContext);
  return openDrawer ? <MenuButton onPress={openDrawer} /> : null;
}

// The closed drawer hides the rail's count of what needs attention, so the button carries it.
function MenuButton({onPress}) {
  const count = useSelector(selectAttentionCount);
  return (
    <IconButton
      icon="menu"
      label={count ? commonText.openMenuFor(count) : commonText.openMenu}
      onPress={onPress}
      style={styles.button}>
      {count ? <Badge title={count} tone="red" style={styles.count} /> : null}
    </IconButton>
  );
}

const styles = StyleSheet.create({
  button: {position: 'relative'},
  count: {position: 'absolute', top: -spacing.sm, right: -spacing.sm},
});
