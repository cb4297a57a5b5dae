import {useContext} from 'react';
import {KeyboardAvoidingView, Platform, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLayout} from 'common/hooks/useLayout';
import Box from 'common/primitives/Box';
import Scroller from 'common/primitives/Scroller';
import {colors, sizes, spacing} from 'theme';
import {BelowStatusBarContext} from './shellContexts';

// A browser makes room for its keyboard by itself.
const AboveKeyboard = Platform.select({
  web: Box,
  default: props => <KeyboardAvoidingView behavior="padding" {...props} />,
});

/** A grey page clear of the system bars and the keyboard, with an optional white `side` column. */
export default function Screen({
  scroll,
  side,
  sideWidth = sizes.sidePanel,
  sideFirst,
  style,
  children,
}) {
  const {gutter, isPhone} = useLayout();
  const insets = useSafeAreaInsets();
  const top = useContext(BelowStatusBarContext) ? 0 : insets.top;
  const margins = {
    paddingTop: top + gutter,
    paddingBottom: insets.bottom + gutter,
    paddingHorizontal: gutter,
  };
  const content = [styles.spaced, margins, style];
  const edges = {
    paddingLeft: isPhone ? insets.left : 0,
    paddingRight: insets.right,
  };
  return (
    <AboveKeyboard
      role="main"
      style={[styles.screen, sideFirst && styles.reversed, edges]}>
      {scroll ? (
        <Scroller
          keyboardShouldPersistTaps="handled"
          style={styles.main}
          contentContainerStyle={[styles.scrolled, content]}>
          {children}
        </Scroller>
      ) : (
        <Box style={[styles.main, content]}>{children}</Box>
      )}
      {side ? (
        <Box style={[styles.side, styles.spaced, margins, {width: sideWidth}]}>
          {side}
        </Box>
      ) : null}
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, flexDirection: 'row', backgroundColor: colors.background},
  reversed: {flexDirection: 'row-reverse'},
  main: {flex: 1},
  scrolled: {flexGrow: 1},
  spaced: {gap: spacing.md},
  side: {backgroundColor: colors.surface},
});
