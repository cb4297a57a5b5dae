import {useContext} from 'react';
import {commonText} from 'localization/common';
import IconButton from './IconButton';
import {OpenDrawerContext} from './shellContexts';

/** Opens the drawer on a phone, and is nothing on a tablet. */
export default function DrawerButton() {
  const openDrawer = useContext(OpenDrawerContext);
  return openDrawer ? (
    <IconButton icon="menu" label={commonText.openMenu} onPress={openDrawer} />
  ) : null;
}
