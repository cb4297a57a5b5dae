import {StyleSheet} from 'react-native';
import Spinner from 'react-native-loading-spinner-overlay';
import {navigationText} from 'localization/navigation';
import {colors, fonts} from 'theme';

export default function Downloading() {
  return (
    <Spinner
      visible
      textContent={navigationText.downloading}
      overlayColor={colors.backdrop}
      textStyle={styles.text}
    />
  );
}

const styles = StyleSheet.create({
  text: {color: colors.inverse, fontFamily: fonts.medium, fontWeight: 'normal'},
});
