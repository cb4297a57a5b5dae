import {memo} from 'react';
import {StyleSheet} from 'react-native';
import mapValues from 'lodash/mapValues.js';
import Box from 'common/primitives/Box';
import Icon from 'common/primitives/Icon';
import Text from 'common/primitives/Text';
import {radii, spacing, tones} from 'theme';

function Badge({title, tone = 'muted', icon, style}) {
  return (
    <Box style={[styles.badge, grounds[tone], style]}>
      {icon ? <Icon name={icon} size={14} tone={tone} /> : null}
      <Text variant="caption" weight="medium" tone={tone} numberOfLines={1}>
        {title}
      </Text>
    </Box>
  );
}

export default memo(Badge);

const grounds = StyleSheet.create(
  mapValues(tones, ({tint}) => ({backgroundColor: tint})),
);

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
