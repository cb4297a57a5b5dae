import {createContext, memo, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {shallowEqual, useSelector} from 'react-redux';
import Badge from 'common/display/Badge';
import Box from 'common/primitives/Box';
import Icon from 'common/primitives/Icon';
import Text from 'common/primitives/Text';
import Touchable from 'common/primitives/Touchable';
import {dotted} from 'localization/common';
import {selectTableSummary} from 'store/floor/selectors';
import {useFormat} from 'store/hooks';
import {selectSettings} from 'store/records/selectors';
import {colors, radii, spacing} from 'theme';
import {useNow} from 'widgets/time/useNow';
import TableLabel from './TableLabel';
import {tileFacts} from './tileFacts';

const TONES = {free: 'green', occupied: 'blue', billing: 'amber'};
const SHORT_LABEL = 5;
const SHORT_TOTAL = 7;

const NowContext = createContext(0);

/** One clock for all the tiles inside it. Its ticks pass by the list that holds them. */
export const TileClock = ({children}) => (
  <NowContext value={useNow()}>{children}</NowContext>
);

function TableTile({table, ...props}) {
  const now = useContext(NowContext);
  const summary = useSelector(
    state => selectTableSummary(state, table.id),
    shallowEqual,
  );
  const settings = useSelector(selectSettings);
  const facts = tileFacts(table, summary, {settings, format: useFormat(), now});
  return <Face {...props} {...{table, summary, facts}} />;
}

export default memo(TableTile);

const looksTheSame = ({facts: oldFacts, ...old}, {facts, ...props}) =>
  shallowEqual(oldFacts, facts) && shallowEqual(old, props);

const Face = memo(TileFace, looksTheSame);

function TileFace({
  table,
  summary,
  facts,
  isNarrow,
  isChosen,
  accepts = Boolean,
  onPress,
}) {
  const tone = TONES[summary.status];
  // Where the label needs the whole first line, the status goes below it.
  const isStacked = isNarrow || table.label.length > SHORT_LABEL;
  const note = dotted(
    isStacked && facts.status,
    facts.held,
    facts.split,
    facts.waiter,
  );
  // The badge gives up its word before a total is cut short.
  const isTight = isNarrow || facts.total?.length > SHORT_TOTAL;
  return (
    <Touchable
      label={[table.label, ...Object.values(facts)].filter(Boolean).join(', ')}
      disabled={!isChosen && !accepts(summary)}
      onPress={() => onPress(table, summary)}
      style={[
        styles.tile,
        grounds[summary.status],
        isNarrow && styles.narrow,
        isChosen && styles.chosen,
      ]}>
      <Box>
        <Box style={styles.line}>
          <TableLabel
            label={table.label}
            variant={isStacked ? 'price' : 'heading'}
            lines={summary.status === 'free' ? 2 : 1}
            style={styles.first}
          />
          {!isStacked && <Badge title={facts.status} tone={tone} />}
        </Box>
        {note ? (
          <Text
            variant="caption"
            weight="medium"
            tone={tone}
            numberOfLines={isNarrow ? 2 : 1}>
            {note}
          </Text>
        ) : null}
      </Box>
      <Box style={styles.line}>
        <Text
          variant={isNarrow ? 'strong' : 'price'}
          numberOfLines={1}
          style={styles.first}>
          {facts.total}
        </Text>
        {facts.unsent && (
          <Badge
            tone="inverse"
            icon={isTight && 'send'}
            title={isTight ? summary.unsentCount : facts.unsent}
            style={[styles.unsent, isTight && styles.tight]}
          />
        )}
      </Box>
      <Foot facts={facts} guestCount={summary.guestCount} isNarrow={isNarrow} />
    </Touchable>
  );
}

function Foot({facts: {people, timer, late}, guestCount, isNarrow}) {
  const timerTone = late ? 'inverse' : 'muted';
  const variant = isNarrow ? 'caption' : 'small';
  return (
    <Box style={styles.line}>
      {people && <Icon name="users" size={15} tone="muted" />}
      <Text
        variant={variant}
        tone="muted"
        numberOfLines={1}
        style={styles.first}>
        {guestCount || people}
      </Text>
      {timer && (
        <Box style={[styles.line, late && styles.late]}>
          {!isNarrow && <Icon name="clock" size={15} tone={timerTone} />}
          <Text variant={variant} tone={timerTone}>
            {timer}
          </Text>
        </Box>
      )}
    </Box>
  );
}

const grounds = StyleSheet.create({
  free: {backgroundColor: colors.surface, borderColor: colors.hairline},
  occupied: {backgroundColor: colors.blueTint, borderColor: colors.blue},
  billing: {backgroundColor: colors.amberTint, borderColor: colors.amber},
});

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    justifyContent: 'space-between',
    padding: spacing.md,
    borderWidth: 1.5,
    borderRadius: radii.md,
  },
  narrow: {padding: spacing.sm},
  chosen: {
    borderColor: colors.accent,
    boxShadow: `inset 0 0 0 2px ${colors.accent}`,
  },
  line: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  first: {flex: 1},
  unsent: {paddingVertical: 1},
  tight: {paddingHorizontal: spacing.xs},
  late: {
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: colors.red,
  },
});
