import {useContext} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLayout} from 'common/hooks/useLayout';
import {
  BelowStatusBarContext,
  InSightContext,
} from 'common/layout/shellContexts';
import ToastPlace from 'common/overlays/ToastPlace';
import Box from 'common/primitives/Box';
import ChangeDue from 'components/Payment/ChangeDue';
import {spacing} from 'theme';
import {lazyOverlay} from 'widgets/page/lazyView';
import FailedTickets from 'widgets/printing/FailedTickets';
import ClockWarning from './ClockWarning';
import OfflineBanner from './OfflineBanner';

const MoneyAlert = lazyOverlay(() => import('components/Attention/MoneyAlert'));

/** Puts what staff must see on any screen above it, clear of the status bar. */
export default function Notices({children}) {
  const isInSight = useContext(InSightContext);
  const insets = useSafeAreaInsets();
  const {isPhone} = useLayout();
  const strip = {
    borderRadius: 0,
    paddingLeft: spacing.md + (isPhone ? insets.left : 0),
    paddingRight: spacing.md + insets.right,
  };
  return (
    <Box style={[styles.frame, {paddingTop: insets.top}]}>
      {isInSight && (
        <>
          <OfflineBanner style={strip} />
          <ClockWarning style={strip} />
          <MoneyAlert style={strip} />
          <FailedTickets style={strip} />
          <ChangeDue style={strip} />
          <ToastPlace kind="row" />
        </>
      )}
      <BelowStatusBarContext value>{children}</BelowStatusBarContext>
    </Box>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1},
});
