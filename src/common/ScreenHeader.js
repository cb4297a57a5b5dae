import {StyleSheet} from 'react-native';
import {commonText} from 'localization/common';
import {sizes} from 'theme';
import Button from './Button';
import DrawerButton from './DrawerButton';
import Heading from './Heading';
import IconButton from './IconButton';
import Row from './Row';
import {useHardwareKeys} from './useHardwareKeys';
import {useLayout} from './useLayout';

/** A screen's title, after a back or drawer button. Children stand at the right. */
export default function ScreenHeader({
  title,
  subtitle,
  onBack,
  backTitle = commonText.back,
  children,
}) {
  return (
    <Row style={styles.header}>
      {onBack ? (
        <BackButton title={backTitle} onPress={onBack} />
      ) : (
        <DrawerButton />
      )}
      <Heading title={title} subtitle={subtitle} />
      {children}
    </Row>
  );
}

function BackButton({title, onPress}) {
  const {isPhone} = useLayout();
  useHardwareKeys({GoBack: onPress});
  return isPhone ? (
    <IconButton icon="arrow-left" label={title} onPress={onPress} />
  ) : (
    <Button icon="arrow-left" title={title} onPress={onPress} />
  );
}

const styles = StyleSheet.create({header: {minHeight: sizes.touch}});
