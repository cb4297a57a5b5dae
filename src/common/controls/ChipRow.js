import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Box from 'common/primitives/Box';
import Scroller from 'common/primitives/Scroller';
import {spacing} from 'theme';
import Chip from './Chip';

/** One choice of `options`, laid out to 'scroll', 'wrap' or 'fill' the row. */
function ChipRow({
  options,
  value,
  onChange,
  layout = 'scroll',
  soft,
  disabled,
  label,
  style,
  children,
}) {
  const chips = options.map(option => (
    <Chip
      key={String(option.value)}
      title={option.label}
      icon={option.icon}
      soft={soft}
      grow={layout === 'fill'}
      style={layout === 'fill' && styles.segment}
      disabled={disabled || option.disabled}
      selected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
  const scrolls = layout === 'scroll';
  const row = (
    <Box
      role="group"
      aria-label={label}
      style={[styles.row, layout === 'wrap' && styles.wrap, !scrolls && style]}>
      {chips}
      {children}
    </Box>
  );
  return scrolls ? (
    <Scroller
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, style]}>
      {row}
    </Scroller>
  ) : (
    row
  );
}

export default memo(ChipRow);

const styles = StyleSheet.create({
  scroller: {flexGrow: 0, flexShrink: 0},
  row: {flexDirection: 'row', gap: spacing.sm},
  wrap: {flexWrap: 'wrap'},
  segment: {paddingHorizontal: spacing.xs},
});
