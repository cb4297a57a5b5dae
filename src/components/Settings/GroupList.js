import {memo} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import Icon from 'common/Icon';
import Text from 'common/Text';
import Touchable from 'common/Touchable';
import {useLayout} from 'common/useLayout';
import {GROUPS} from 'domain/settings/registry';
import {settingsText} from 'localization/settings';
import {colors, radii, sizes, spacing} from 'theme';

function GroupList({current, changedKeys, onShow}) {
  const {isPhone} = useLayout();
  // The keys as they are now, so that a row stays in its place after a reset.
  const changed = {group: settingsText.changed, keys: changedKeys};
  const links = [
    {title: settingsText.changedCount(changedKeys.length), view: changed},
    ...GROUPS.map(({name}) => ({title: name, view: {group: name}})),
  ];
  return (
    <ScrollView
      role="navigation"
      aria-label={settingsText.groups}
      keyboardShouldPersistTaps="handled"
      style={isPhone && styles.card}>
      {links.map(({title, view}) => {
        const isCurrent = view.group === current;
        return (
          <Touchable
            key={view.group}
            selected={isCurrent}
            onPress={() => onShow({...view})}
            style={[
              styles.link,
              isPhone && styles.ruled,
              isCurrent && styles.card,
            ]}>
            <Text
              variant={isCurrent ? 'strong' : 'body'}
              tone={isCurrent ? 'accent' : 'default'}
              style={styles.title}>
              {title}
            </Text>
            {isPhone ? <Icon name="chevron-right" tone="muted" /> : null}
          </Touchable>
        );
      })}
    </ScrollView>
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
