import {memo, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import chunk from 'lodash/chunk.js';
import shuffled from 'lodash/shuffle.js';
import useLatestCallback from 'use-latest-callback';
import {useHardwareKeys} from 'common/hooks/useHardwareKeys';
import Box from 'common/primitives/Box';
import Icon from 'common/primitives/Icon';
import Text from 'common/primitives/Text';
import Touchable from 'common/primitives/Touchable';
import {commonText} from 'localization/common';
import {colors, radii, sizes, spacing} from 'theme';

const DIGITS = [...'1234567890'];
const BACKSPACE = 'backspace';

/** Calls `onKey` with a digit, 'backspace' or, where there is a `decimalMark`, a point or comma. */
export default function Keypad({
  onKey,
  onEnter,
  decimalMark,
  shuffle,
  grow,
  disabled,
}) {
  // The keys get one handler for life, so typing redraws none of them.
  const press = useLatestCallback(onKey);

  const rows = useMemo(() => {
    const digits = shuffle ? shuffled(DIGITS) : DIGITS;
    return chunk([...digits.slice(0, 9), decimalMark, digits[9], BACKSPACE], 3);
  }, [shuffle, decimalMark]);

  useHardwareKeys(
    disabled ? {} : {...typingKeys(press, decimalMark), Enter: onEnter},
  );

  return <Keys {...{rows, press, grow, disabled}} />;
}

const Keys = memo(({rows, press, grow, disabled}) => (
  <Box style={[styles.pad, grow && styles.grow]}>
    {rows.map((keys, index) => (
      <Box key={index} style={[styles.row, grow && styles.growingRow]}>
        {keys.map(key =>
          key ? (
            <Key key={key} value={key} onPress={press} disabled={disabled} />
          ) : (
            <Box key="gap" style={styles.gap} />
          ),
        )}
      </Box>
    ))}
  </Box>
));

function typingKeys(press, decimalMark) {
  const keys = decimalMark ? [...DIGITS, '.', ','] : DIGITS;
  return {
    ...Object.fromEntries(keys.map(key => [key, () => press(key)])),
    Backspace: () => press(BACKSPACE),
  };
}

function keyLabel(value) {
  if (value === BACKSPACE) {
    return commonText.backspace;
  }
  return DIGITS.includes(value) ? value : commonText.decimalMark;
}

const Key = memo(({value, onPress, disabled}) => (
  <Touchable
    label={keyLabel(value)}
    repeats={value}
    disabled={disabled}
    onPress={() => onPress(value)}
    style={styles.key}>
    {value === BACKSPACE ? (
      <Icon name="delete" size={28} />
    ) : (
      <Text variant="title" weight="medium">
        {value}
      </Text>
    )}
  </Touchable>
));

const styles = StyleSheet.create({
  pad: {gap: spacing.sm},
  grow: {flexGrow: 1},
  row: {minHeight: 60, flexDirection: 'row', gap: spacing.sm},
  growingRow: {minHeight: sizes.touch, flexGrow: 1},
  gap: {flex: 1, padding: 1},
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
});
