import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import Icon from 'common/primitives/Icon';
import Text from 'common/primitives/Text';
import Touchable from 'common/primitives/Touchable';
import {unmetNeed} from 'domain/settings/needs';
import {settingsText} from 'localization/settings';
import {selectSettings} from 'store/records/selectors';
import {sizes, spacing} from 'theme';

/** A link to the setting that must be on before this one has any effect. */
export default function UnmetNeed({setting, onShow}) {
  const needed = useSelector(state =>
    unmetNeed(setting, selectSettings(state)),
  );
  return needed ? (
    <Touchable onPress={() => onShow({key: needed.key})} style={styles.link}>
      <Icon name="info" size={16} tone="blue" />
      <Text variant="small" tone="blue" style={styles.words}>
        {settingsText.noEffectUntil(needed)}
      </Text>
      <Icon name="chevron-right" size={16} tone="blue" />
    </Touchable>
  ) : null;
}

const styles = StyleSheet.create({
  // Its touch area reaches into the row's own spacing.
  link: {
    minHeight: sizes.touch,
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  words: {flexShrink: 1},
});
