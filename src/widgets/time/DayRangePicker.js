import {StyleSheet} from 'react-native';
import upperFirst from 'lodash/upperFirst.js';
import ChipRow from 'common/controls/ChipRow';
import Box from 'common/primitives/Box';
import Row from 'common/primitives/Row';
import Text from 'common/primitives/Text';
import {businessTime, dayRange} from 'domain/calendar';
import {commonText} from 'localization/common';
import {useFormat, useSetting} from 'store/hooks';
import {spacing} from 'theme';
import DayField from './DayField';
import {useNow} from './useNow';

const PRESETS = ['today', 'yesterday', 'this week', 'this month'];
const CUSTOM = 'custom';
const MIDNIGHT = '00:00';

/** Picks `{preset, from, to}`: a preset of `dayRange`, or 'custom' with any two days. */
export default function DayRangePicker({
  value,
  onChange,
  today,
  presets = PRESETS,
}) {
  const weekStart = useSetting('region.weekStart');
  const {preset, from, to} = value;
  const options = [
    ...presets.map(name => ({value: name, label: upperFirst(name)})),
    {value: CUSTOM, label: commonText.otherDates, icon: 'calendar'},
  ];
  const choose = name =>
    onChange({
      ...(name === CUSTOM ? value : dayRange(name, today, weekStart)),
      preset: name,
    });
  // Moving one end past the other takes the other with it.
  const setFrom = day => onChange({preset, from: day, to: day > to ? day : to});
  const setTo = day =>
    onChange({preset, from: day < from ? day : from, to: day});
  return (
    <Box style={styles.picker}>
      <ChipRow options={options} value={preset} onChange={choose} />
      {preset === CUSTOM && (
        <Row>
          <DayField
            label={commonText.from}
            value={from}
            onChange={setFrom}
            style={styles.day}
          />
          <DayField
            label={commonText.to}
            value={to}
            onChange={setTo}
            style={styles.day}
          />
        </Row>
      )}
      <AfterMidnight today={today} />
    </Box>
  );
}

function AfterMidnight({today}) {
  const format = useFormat();
  const dayStart = useSetting('region.dayStart');
  const timeZone = useSetting('region.timeZone');
  const calendarDay = businessTime(useNow(), timeZone, MIDNIGHT).day;
  return calendarDay === today ? null : (
    <Text variant="small" tone="muted">
      {commonText.stillToday(format.day(today), format.clock(dayStart))}
    </Text>
  );
}

const styles = StyleSheet.create({
  picker: {gap: spacing.sm},
  day: {flex: 1, maxWidth: 220},
});
