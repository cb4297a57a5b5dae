import {StyleSheet} from 'react-native';
import Keypad from 'common/controls/Keypad';
import {useLayout} from 'common/hooks/useLayout';
import Box from 'common/primitives/Box';
import Scroller from 'common/primitives/Scroller';
import {useFormat} from 'store/hooks';
import {spacing} from 'theme';
import Figures from './Figures';
import MethodButtons from './MethodButtons';
import QuickCash from './QuickCash';

// On a phone or in a lower window, rows of methods would push the keypad out of sight.
const ROOMY_HEIGHT = 700;
const PINNED_FIGURES_HEIGHT = 560;

function methodLayout({isPhone, height}) {
  if (isPhone) {
    return 'row';
  }
  return height >= ROOMY_HEIGHT ? 'grid' : 'column';
}

/** The keypad scrolls if it must, between the figures and the options and methods, which stay in sight. */
export default function TenderEntry({order, tender, children}) {
  const window = useLayout();
  const {decimals, decimalMark} = useFormat();
  const layout = methodLayout(window);
  const gap = {gap: window.isPhone ? spacing.sm : spacing.md};
  const figures = <Figures order={order} tender={tender} />;
  const arePinned = window.height >= PINNED_FIGURES_HEIGHT;
  return (
    <>
      {arePinned && figures}
      <Box
        style={[styles.whole, gap, layout === 'column' && styles.sideBySide]}>
        <Scroller
          keyboardShouldPersistTaps="handled"
          style={styles.whole}
          contentContainerStyle={[styles.entry, gap]}>
          {!arePinned && figures}
          <QuickCash
            tender={tender}
            scrolls={window.isPhone || layout === 'column'}
          />
          <Keypad
            grow
            decimalMark={decimals > 0 ? decimalMark : undefined}
            onKey={tender.press}
            onEnter={tender.submit}
          />
        </Scroller>
        {children}
        <MethodButtons tender={tender} layout={layout} />
      </Box>
    </>
  );
}

const styles = StyleSheet.create({
  whole: {flex: 1},
  sideBySide: {flexDirection: 'row'},
  entry: {flexGrow: 1},
});
