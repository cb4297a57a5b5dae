import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Badge from 'common/display/Badge';
import {useLayout} from 'common/hooks/useLayout';
import Icon from 'common/primitives/Icon';
import Text from 'common/primitives/Text';
import Touchable from 'common/primitives/Touchable';
import {navigationText} from 'localization/navigation';
import {colors, radii, sizes, spacing} from 'theme';

function RailItem({
  name,
  icon,
  title,
  label = title,
  count,
  isCurrent,
  onPress,
}) {
  const {isPhone} = useLayout();
  const color = isCurrent ? colors.inverse : colors.railText;
  return (
    <Touchable
      label={count ? navigationText.withCount(label, count) : label}
      aria-current={isCurrent ? 'page' : undefined}
      accessibilityState={{selected: isCurrent}}
      onPress={() => onPress(name)}
      style={[
        styles.item,
        isPhone ? styles.beside : styles.stacked,
        isCurrent && styles.current,
      ]}>
      <Icon name={icon} size={24} color={color} />
      <Text
        variant={isPhone ? 'name' : 'caption'}
        numberOfLines={1}
        style={[styles.title, {color}]}>
        {title}
      </Text>
      {count ? (
        <Badge title={count} tone="amber" style={!isPhone && styles.corner} />
      ) : null}
    </Touchable>
  );
}

export default memo(RailItem);

const styles = StyleSheet.create({
  item: {position: 'relative', alignItems: 'center', borderRadius: radii.md},
  stacked: {
    minHeight: 68,
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
  },
  beside: {
    minHeight: sizes.touchLarge,
    flexDirection: 'row',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
  current: {backgroundColor: colors.accentFill},
  title: {flexShrink: 1},
  corner: {position: 'absolute', top: 0, right: spacing.xs},
});
