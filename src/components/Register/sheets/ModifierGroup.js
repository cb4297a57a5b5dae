import without from 'lodash/without';
import {StyleSheet} from 'react-native';
import useLatestCallback from 'use-latest-callback';
import Badge from 'common/display/Badge';
import {useLayout} from 'common/hooks/useLayout';
import Box from 'common/primitives/Box';
import Row from 'common/primitives/Row';
import Text from 'common/primitives/Text';
import {
  isFull,
  isMet,
  ruleText,
  withoutPick,
  withPick,
} from 'domain/menu/modifiers';
import {spacing} from 'theme';
import ModifierOption from './ModifierOption';

const LONG_NAME = 24;

function ruleTone(group, optionIds) {
  if (group.min === 0) {
    return 'muted';
  }
  return isMet(group, optionIds) ? 'green' : 'amber';
}

export default function ModifierGroup({group, optionIds, onChange}) {
  const {isPhone} = useLayout();
  const takesSeveral = group.max > 1;
  const isWide =
    (isPhone && takesSeveral) ||
    group.options.some(({name}) => name.length > LONG_NAME);
  const isBlocked = takesSeveral && isFull(group, optionIds);
  const add = id => onChange(withPick(group, optionIds, id));
  const toggle = useLatestCallback(id =>
    takesSeveral && optionIds.includes(id)
      ? onChange(without(optionIds, id))
      : add(id),
  );
  const step = useLatestCallback((id, by) =>
    by > 0 ? add(id) : onChange(withoutPick(optionIds, id)),
  );
  return (
    <Box role="group" aria-label={group.name} style={styles.group}>
      <Row spread>
        <Text variant="price" style={styles.name}>
          {group.name}
        </Text>
        <Badge title={ruleText(group)} tone={ruleTone(group, optionIds)} />
      </Row>
      <Box style={styles.options}>
        {group.options.map(option => (
          <ModifierOption
            key={option.id}
            option={option}
            count={optionIds.filter(id => id === option.id).length}
            canRepeat={takesSeveral}
            isBlocked={isBlocked}
            isWide={isWide}
            onToggle={toggle}
            onStep={step}
          />
        ))}
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  group: {gap: spacing.sm},
  name: {flex: 1},
  options: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
