import {StyleSheet} from 'react-native';
import Box from 'common/primitives/Box';
import Icon from 'common/primitives/Icon';
import Text from 'common/primitives/Text';
import Touchable from 'common/primitives/Touchable';
import {colors, sizes, spacing} from 'theme';

/** A row of a list. Children, such as badges, are part of it; `actions` are controls beside it. */
export default function ListRow({
  title,
  subtitle,
  icon,
  tone,
  value,
  chevron,
  actions,
  style,
  children,
  ...press
}) {
  const Body = press.onPress ? Touchable : Box;
  return (
    <Box style={[styles.row, press.selected && styles.selected, style]}>
      <Body {...press} style={styles.body}>
        {icon ? <Icon name={icon} tone={tone} /> : null}
        <Box style={styles.words}>
          <Text variant="label" tone={tone} numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" tone="muted">
              {subtitle}
            </Text>
          ) : null}
        </Box>
        {children}
        {value ? (
          <Text variant="strong" align="right" style={styles.value}>
            {value}
          </Text>
        ) : null}
        {chevron ? <Icon name="chevron-right" tone="muted" /> : null}
      </Body>
      {actions}
    </Box>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  selected: {backgroundColor: colors.accentWash},
  body: {
    flex: 1,
    minHeight: sizes.touchLarge,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
  },
  words: {flex: 1},
  value: {minWidth: 44},
});
