import {ScrollView, StyleSheet, View} from 'react-native';
import ListRow from 'common/controls/ListRow';
import {useLayout} from 'common/hooks/useLayout';
import Picker from 'common/picker/Picker';
import {manageText} from 'localization/manage';
import {colors, radii, spacing} from 'theme';
import ScreenHeader from 'widgets/page/ScreenHeader';

/** The screen's title and its sections: a column on a tablet, a picker on a phone. */
export default function SectionLinks({ids, current, onShow}) {
  const {isPhone} = useLayout();
  const options = ids.map(id => ({value: id, label: manageText[id].title}));
  if (isPhone) {
    return (
      <ScreenHeader title={manageText.title}>
        <Picker
          hideLabel
          label={manageText.section}
          options={options}
          searchable={false}
          value={current}
          onChange={onShow}
          style={styles.picker}
        />
      </ScreenHeader>
    );
  }
  return (
    <View style={styles.column}>
      <View style={styles.title}>
        <ScreenHeader title={manageText.title} />
      </View>
      <ScrollView role="navigation" aria-label={manageText.section}>
        {options.map(({value, label}) => (
          <ListRow
            key={value}
            title={label}
            tone={value === current ? 'accent' : 'default'}
            selected={value === current}
            onPress={() => onShow(value)}
            style={[styles.link, value === current && styles.current]}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {width: 180},
  column: {width: 200},
  title: {paddingLeft: spacing.md, marginBottom: spacing.sm},
  link: {paddingLeft: spacing.xs, borderBottomWidth: 0, borderRadius: radii.md},
  current: {backgroundColor: colors.surface},
});
