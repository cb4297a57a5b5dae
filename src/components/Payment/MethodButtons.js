import times from 'lodash/times';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import Button from 'common/controls/Button';
import Banner from 'common/display/Banner';
import Box from 'common/primitives/Box';
import Scroller from 'common/primitives/Scroller';
import Text from 'common/primitives/Text';
import {paymentText} from 'localization/payment';
import {useFormat} from 'store/hooks';
import {
  selectAreTendersHeld,
  selectTenderMethods,
} from 'store/payment/selectors';
import {spacing} from 'theme';
import {methodIcon} from 'widgets/payments/methodIcon';

const BUTTON_HEIGHT = 64;
const COLUMNS = 3;

/**
 * One tap records the tender. A button names its sum when a tip or cash rounding changes it.
 * `layout` is 'grid', 'row' or 'column'.
 */
export default function MethodButtons({tender, layout}) {
  const format = useFormat();
  const methods = useSelector(selectTenderMethods);
  const isHeld = useSelector(selectAreTendersHeld);
  if (methods.length === 0) {
    return <Banner icon="triangle-alert" message={paymentText.noMethods} />;
  }
  const shownCents = tender.enteredCents ?? tender.offeredCents;
  const columns = methods.length === 4 ? 4 : Math.min(methods.length, COLUMNS);
  const cell = {flexGrow: 1, flexBasis: `${90 / columns}%`};
  // Blanks fill the last row, so that its methods are no wider than the others.
  const blanks = (columns - (methods.length % columns)) % columns;
  return (
    <Scroller
      role="group"
      aria-label={paymentText.methods}
      keyboardShouldPersistTaps="handled"
      horizontal={layout === 'row'}
      style={scrollers[layout]}
      contentContainerStyle={[
        styles.methods,
        layout === 'grid' && styles.wrapped,
      ]}>
      {methods.map((method, index) => {
        const cents = tender.takenBy(method);
        return (
          <Button
            key={method.id}
            large
            variant={index === 0 ? 'accent' : 'navy'}
            icon={methodIcon(method)}
            title={method.name}
            disabled={isHeld}
            onPress={() => tender.payBy(method)}
            style={[styles.method, layout === 'grid' ? cell : buttons[layout]]}>
            {cents !== shownCents && (
              <Text variant="strong" tone="inverse">
                {format.amount(cents)}
              </Text>
            )}
          </Button>
        );
      })}
      {layout === 'grid' &&
        times(blanks, index => <Box key={index} style={cell} />)}
    </Scroller>
  );
}

const scrollers = StyleSheet.create({
  // Part of a third row stays visible, as a hint that the list scrolls.
  grid: {flexGrow: 0, flexShrink: 0, maxHeight: BUTTON_HEIGHT * 2.75},
  row: {flexGrow: 0, flexShrink: 0},
  column: {flexGrow: 0, flexShrink: 0, width: '28%'},
});

const buttons = StyleSheet.create({
  row: {width: 92},
});

const styles = StyleSheet.create({
  methods: {flexGrow: 1, gap: spacing.sm},
  wrapped: {flexDirection: 'row', flexWrap: 'wrap'},
  method: {
    flexGrow: 1,
    flexWrap: 'wrap',
    alignContent: 'center',
    rowGap: 0,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
