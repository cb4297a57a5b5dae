import {StyleSheet} from 'react-native';
import Box from 'common/primitives/Box';
import Icon from 'common/primitives/Icon';
import Text from 'common/primitives/Text';
import Touchable from 'common/primitives/Touchable';
import {staffText} from 'localization/staff';
import {colors, radii, sizes, spacing} from 'theme';
import {useLockCountdown} from './useLockCountdown';

/** `compact` leaves out the initials, to fit above a keypad. */
export default function StaffTiles({
  people,
  columns,
  compact,
  chosenId,
  onChoose,
}) {
  return (
    <Box role="group" aria-label={staffText.staff} style={styles.grid}>
      {people.map(staff => (
        <Box key={staff.id} style={[styles.cell, {width: `${100 / columns}%`}]}>
          <Tile
            staff={staff}
            compact={compact}
            isChosen={staff.id === chosenId}
            onPress={() => onChoose(staff.id)}
          />
        </Box>
      ))}
    </Box>
  );
}

function Tile({staff, compact, isChosen, onPress}) {
  const lock = useLockCountdown(staff);
  return (
    <Touchable
      label={lock ? `${staff.name}, ${lock}` : staff.name}
      selected={isChosen}
      onPress={onPress}
      style={[
        styles.tile,
        compact && styles.compact,
        isChosen && styles.chosen,
      ]}>
      {compact ? null : <Initial name={staff.name} isLocked={Boolean(lock)} />}
      <Text variant="name" align="center" numberOfLines={2} style={styles.name}>
        {staff.name}
      </Text>
      <Text variant="small" align="center" tone={lock ? 'red' : 'muted'}>
        {lock ?? staffText.roles[staff.role]}
      </Text>
    </Touchable>
  );
}

function Initial({name, isLocked}) {
  return (
    <Box style={[styles.disc, isLocked && styles.lockedDisc]}>
      {isLocked ? (
        <Icon name="lock" size={24} tone="red" />
      ) : (
        <Text variant="heading" tone="inverse">
          {Array.from(name)[0].toUpperCase()}
        </Text>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs},
  cell: {padding: spacing.xs},
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  compact: {padding: spacing.sm},
  chosen: {borderColor: colors.accent, backgroundColor: colors.accentWash},
  name: {alignSelf: 'stretch'},
  disc: {
    width: sizes.touchLarge,
    height: sizes.touchLarge,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.navy,
  },
  lockedDisc: {backgroundColor: colors.redTint},
});
