import {StyleSheet, View} from 'react-native';
import {spacing} from 'theme';

export default function Row({spread, wrap, style, ...props}) {
  return (
    <View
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
