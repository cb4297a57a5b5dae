import {ActivityIndicator, StyleSheet} from 'react-native';
import {commonText} from 'localization/common';
import {colors, spacing} from 'theme';

export default function Loading() {
  return (
    <ActivityIndicator
      aria-label={commonText.loading}
      size="large"
      color={colors.accent}
      style={styles.loading}
    />
  );
}

const styles = StyleSheet.create({loading: {flexGrow: 1, padding: spacing.xl}});
