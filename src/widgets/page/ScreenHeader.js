import {StyleSheet} from 'react-native';
import Button from 'common/controls/Button';
import IconButton from 'common/controls/IconButton';
import Heading from 'common/display/Heading';
import {useHardwareKeys} from 'common/hooks/useHardwareKeys';
import {useLayout} from 'common/hooks/useLayout';
import Row from 'common/primitives/Row';
import {commonText} from 'localization/common';
import {sizes} from 'theme';
import DrawerButton from './DrawerButton';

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
