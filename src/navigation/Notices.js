import {useContext, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import Box from 'common/Box';
import OfflineBanner from 'common/OfflineBanner';
import {InSightContext} from 'common/shellContexts';
import ChangeDue from 'components/Payment/ChangeDue';
import FailedTickets from 'components/Printing/FailedTickets';

/** Puts what staff must see on any screen above it, clear of the status bar. */
export default function Notices({children}) {
  const isInSight = useContext(InSightContext);
  const insets = useSafeAreaInsets();
  const insetsBelow = useMemo(() => ({...insets, top: 0}), [insets]);
  return (
    <Box style={[styles.frame, {paddingTop: insets.top}]}>
      {isInSight && (
        <>
          <OfflineBanner style={styles.strip} />
          <FailedTickets style={styles.strip} />
          <ChangeDue style={styles.strip} />
        </>
      )}
      <SafeAreaInsetsContext value={insetsBelow}>
        {children}
      </SafeAreaInsetsContext>
    </Box>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1},
  strip: {borderRadius: 0},
});
