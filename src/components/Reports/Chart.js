import chunk from 'lodash/chunk';
import maxBy from 'lodash/maxBy';
import {StyleSheet, View} from 'react-native';
import {BarChart} from 'react-native-svg-charts';
import {useLayout} from 'common/hooks/useLayout';
import Text from 'common/primitives/Text';
import {useTextScale} from 'common/primitives/textSize';
import {cellText} from 'domain/reports/tables/cells';
import {reportText} from 'localization/reports';
import {useFormat} from 'store/hooks';
import {colors, spacing} from 'theme';

const WIDEST_BAR = 110;
const LABEL_CHARACTERS = {phone: 40, tablet: 60};
const LONGEST_LABEL = 9;

/** If bars are too narrow for a label each, a run of them takes the label of its first. */
function barsPerLabel(labels, room) {
  const length = Math.min(maxBy(labels, 'length').length, LONGEST_LABEL) + 1;
  return Math.ceil((labels.length * length) / room);
}

export default function Chart({title, bars}) {
  const format = useFormat();
  const room = LABEL_CHARACTERS[useLayout().isPhone ? 'phone' : 'tablet'];
  const labels = bars.map(({label}) => cellText(label, format));
  const step = barsPerLabel(labels, room / useTextScale());
  const peak = maxBy(bars, 'cents');
  return (
    <View
      role="img"
      accessible
      aria-label={reportText.chart(
        title,
        cellText(peak.label, format),
        format.money(peak.cents),
      )}
      style={{maxWidth: bars.length * WIDEST_BAR}}>
      <BarChart
        style={styles.bars}
        data={bars.map(({cents}) => cents)}
        gridMin={0}
        gridMax={Math.max(peak.cents, 1)}
        spacingInner={0.3}
        spacingOuter={0.15}
        svg={{fill: colors.accent}}
      />
      <View style={styles.axis}>
        {chunk(labels, step).map((group, index) => (
          <Text
            key={index}
            variant="caption"
            tone="muted"
            align={step === 1 ? 'center' : 'left'}
            numberOfLines={1}
            style={{flex: group.length}}>
            {group.length > step * 0.9 && group[0]}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {height: 120},
  axis: {
    flexDirection: 'row',
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.control,
  },
});
