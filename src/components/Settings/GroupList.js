import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {useLayout} from 'common/hooks/useLayout';
import Icon from 'common/primitives/Icon';
import Scroller from 'common/primitives/Scroller';
import Text from 'common/primitives/Text';
import Touchable from 'common/primitives/Touchable';
import {GROUPS} from 'domain/settings/registry';
import {settingsText} from 'localization/settings';
import {colors, radii, sizes, spacing} from 'theme';

const GroupLink = memo(({title, group, keys, isCurrent, isPhone, onShow}) => (
  <Touchable
    selected={isCurrent}
    onPress={() => onShow({group, keys})}
    style={[styles.link, isPhone && styles.ruled, isCurrent && styles.card]}>
    <Text
      variant={isCurrent ? 'strong' : 'body'}
      tone={isCurrent ? 'accent' : 'default'}
      style={styles.title}>
      {title}
    </Text>
    {isPhone ? <Icon name="chevron-right" tone="muted" /> : null}
  </Touchable>
));

function GroupList({current, changedKeys, onShow}) {
  const {isPhone} = useLayout();
  const links = [
    {
      title: settingsText.changedCount(changedKeys.length),
      group: settingsText.changed,
      // Lists the keys that are changed now, so that a row does not vanish when it is reset.
      keys: changedKeys,
    },
    ...GROUPS.map(({name}) => ({title: name, group: name})),
  ];
  return (
    <Scroller
      role="navigation"
      aria-label={settingsText.groups}
      keyboardShouldPersistTaps="handled"
      style={isPhone && styles.card}>
      {links.map(link => (
        <GroupLink
          key={link.group}
          {...link}
          isCurrent={link.group === current}
          isPhone={isPhone}
          onShow={onShow}
        />
      ))}
    </Scroller>
  );
}

export default memo(GroupList);

const styles = StyleSheet.create({
  card: {borderRadius: radii.md, backgroundColor: colors.surface},
  link: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
  },
  ruled: {borderBottomWidth: 1, borderBottomColor: colors.hairline},
  title: {flex: 1},
});
