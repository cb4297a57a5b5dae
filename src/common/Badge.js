import {StyleSheet, View} from 'react-native';
import {radii, spacing, tones} from 'theme';
import Icon from './Icon';
import Text from './Text';

export default function Badge({title, tone = 'muted', icon, style}) {
  return (
    <View style={[styles.badge, {backgroundColor: tones[tone].tint}, style]}>
      {icon ? <Icon name={icon} size={14} tone={tone} /> : null}
      <Text variant="caption" weight="medium" tone={tone} numberOfLines={1}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.sm,
  },
});
