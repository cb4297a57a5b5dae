import {StyleSheet} from 'react-native';
import Badge from 'common/display/Badge';
import Box from 'common/primitives/Box';
import Row from 'common/primitives/Row';
import Text from 'common/primitives/Text';
import {settingsText} from 'localization/settings';

export default function SettingWords({setting, isChanged}) {
  const {label, help, scope, zeroMeans} = setting;
  return (
    <Box style={styles.words}>
      <Row wrap style={styles.title}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        {scope === 'device' ? <Badge title={settingsText.thisDevice} /> : null}
        {isChanged ? <Badge tone="blue" title={settingsText.changed} /> : null}
      </Row>
      <Text variant="small" tone="muted">
        {zeroMeans ? `${help} ${settingsText.zeroMeans(zeroMeans)}` : help}
      </Text>
    </Box>
  );
}

const styles = StyleSheet.create({
  words: {flex: 1},
  // As tall as a badge, so that the rows stay still when one appears.
  title: {minHeight: 24, rowGap: 0},
  label: {flexShrink: 1},
});
