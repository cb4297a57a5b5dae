import {StyleSheet} from 'react-native';
import {spacing} from 'theme';
import Box from './Box';

export default function Row({spread, wrap, style, ...props}) {
  return (
    <Box
      {...props}
      style={[styles.row, spread && styles.spread, wrap && styles.wrap, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  spread: {justifyContent: 'space-between'},
  wrap: {flexWrap: 'wrap'},
});
