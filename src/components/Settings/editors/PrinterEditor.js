import {StyleSheet} from 'react-native';
import Button from 'common/controls/Button';
import Row from 'common/primitives/Row';
import {settingsText} from 'localization/settings';
import {useFlow} from 'store/hooks';
import {printTest} from 'store/printing/sagas';
import {useTypedValue} from './useTypedValue';
import ValueField from './ValueField';

export default function PrinterEditor(props) {
  const run = useFlow();
  const {field, finish} = useTypedValue(props);
  const {key, label} = props.setting;
  return (
    <Row>
      <ValueField
        {...field}
        placeholder={settingsText.addressHint}
        style={styles.address}
      />
      <Button
        icon="printer"
        title={settingsText.testPrint}
        label={settingsText.testPrintOn(label)}
        disabled={field.value.trim() === ''}
        onPress={async () => (await finish()) && run(printTest, key)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({address: {flex: 1}});
