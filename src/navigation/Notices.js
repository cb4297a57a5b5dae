import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import OfflineBanner from 'common/OfflineBanner';
import ChangeDue from 'components/Payment/ChangeDue';

/** Puts what staff must see on any screen above it, clear of the status bar. */
export default function Notices({children}) {
  const insets = useSafeAreaInsets();
  const insetsBelow = useMemo(() => ({...insets, top: 0}), [insets]);
  return (
    <View style={[styles.frame, {paddingTop: insets.top}]}>
      <OfflineBanner style={styles.strip} />
      <ChangeDue style={styles.strip} />
      <SafeAreaInsetsContext value={insetsBelow}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1},
  strip: {borderRadius: 0},
});
