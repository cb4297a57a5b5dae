import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {useLayout} from 'common/hooks/useLayout';
import Box from 'common/primitives/Box';
import Text from 'common/primitives/Text';
import {useTypeStyle} from 'common/primitives/textSize';
import {balanceCents} from 'domain/orders/status';
import {paymentText} from 'localization/payment';
import {useFormat} from 'store/hooks';
import {colors, radii, sizes, spacing} from 'theme';

const LONGEST_INPUT = 61;
const CHARACTER_WIDTH_EM = 0.62;

/** The balance, the amount being entered and its change, over a line for hints and refusals. */
export default function Figures({order, tender}) {
  const {isPhone} = useLayout();
  const format = useFormat();
  const amount = <AmountGiven tender={tender} />;
  return (
    <Box style={styles.figures}>
      <Box style={[styles.row, isPhone && styles.phoneRow]}>
        <Figure
          testID="balance"
          label={paymentText.balanceDue}
          text={format.money(balanceCents(order))}
        />
        {!isPhone && amount}
        <Figure
          testID="change"
          label={
            tender.keepsChange
              ? paymentText.keptAsTip
              : paymentText.changeIfCash
          }
          tone={tender.changeCents > 0 ? 'green' : 'muted'}
          text={format.money(tender.changeCents)}
        />
      </Box>
      {isPhone && amount}
      <Message tender={tender} />
    </Box>
  );
}

/** The largest type at which `text` fits its box, so that a sum is never cut short. */
function useFittedType(text) {
  const {isPhone} = useLayout();
  const type = useTypeStyle(isPhone ? 'title' : 'figure');
  const [width, setWidth] = useState(0);
  const fitting = width / (text.length * CHARACTER_WIDTH_EM) || Infinity;
  return {
    style: {...type, fontSize: Math.min(type.fontSize, fitting)},
    onLayout: ({nativeEvent}) => setWidth(nativeEvent.layout.width),
  };
}

function Figure({label, text, ...props}) {
  const {isPhone} = useLayout();
  const fitted = useFittedType(text);
  return (
    <Box style={[styles.card, styles.column, !isPhone && styles.roomy]}>
      <Text variant="small" tone="muted">
        {label}
      </Text>
      <View onLayout={fitted.onLayout}>
        <Text {...props} style={fitted.style}>
          {text}
        </Text>
      </View>
    </Box>
  );
}

function AmountGiven({tender}) {
  const {isPhone} = useLayout();
  const offered = useFormat().amount(tender.offeredCents);
  const fitted = useFittedType(tender.text || offered);
  return (
    <Box
      style={[
        styles.card,
        isPhone ? styles.inline : [styles.column, styles.roomy],
        tender.error ? styles.refused : styles.entering,
      ]}>
      <Text variant="small" tone="muted">
        {paymentText.amountGiven}
      </Text>
      <TextInput
        aria-label={paymentText.amountGiven}
        aria-invalid={Boolean(tender.error)}
        value={tender.text}
        onChangeText={tender.type}
        onSubmitEditing={tender.submit}
        placeholder={offered}
        placeholderTextColor={colors.muted}
        maxLength={LONGEST_INPUT}
        // The keypad below stands in for the system's keyboard.
        inputMode="none"
        autoComplete="off"
        autoCorrect={false}
        selectTextOnFocus={tender.text !== ''}
        onLayout={fitted.onLayout}
        style={[fitted.style, styles.input, isPhone && styles.inlineInput]}
      />
    </Box>
  );
}

// The line keeps its height when it is empty, so that the keys do not move under a finger.
function Message({tender: {error, sharing, tipCents, offeredCents}}) {
  const {amount} = useFormat();
  const {lineHeight} = useTypeStyle('label');
  const hints = [
    sharing &&
      paymentText.payerHint(
        sharing.paid + 1,
        sharing.count,
        amount(offeredCents),
      ),
    tipCents > 0 && paymentText.tipHint(amount(tipCents)),
  ];
  return (
    <Box style={{minHeight: lineHeight}}>
      {error ? (
        <Text key="error" role="alert" variant="label" tone="accent">
          {error}
        </Text>
      ) : (
        <Text aria-live="polite" variant="small" tone="muted">
          {hints.filter(Boolean).join(' ')}
        </Text>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  figures: {gap: spacing.xs, marginBottom: -spacing.xs},
  row: {flexDirection: 'row', gap: spacing.md},
  phoneRow: {gap: spacing.sm, marginBottom: spacing.xs},
  card: {
    paddingHorizontal: spacing.md,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  column: {flex: 1, minWidth: 0, paddingTop: spacing.xs},
  roomy: {paddingTop: spacing.md, paddingBottom: spacing.md},
  inline: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  entering: {borderColor: colors.accent},
  refused: {borderColor: colors.red, backgroundColor: colors.accentWash},
  input: {
    minHeight: sizes.touch,
    padding: 0,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  inlineInput: {flex: 1, minWidth: 0, textAlign: 'right'},
});
