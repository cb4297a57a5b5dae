import unionBy from 'lodash/unionBy';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import ChipRow from 'common/controls/ChipRow';
import Field from 'common/controls/Field';
import Row from 'common/primitives/Row';
import Text from 'common/primitives/Text';
import {methodOf} from 'domain/payments/edits';
import {paymentEditText} from 'localization/payment';
import {useFormat, useSetting} from 'store/hooks';
import {selectTenderMethods} from 'store/payment/selectors';
import {colors, spacing} from 'theme';

export default function PaymentFields({
  number,
  payment,
  values,
  errors = {},
  onChange,
  onSubmit,
}) {
  const format = useFormat();
  const hasTip = useSetting('tip.enabled') || payment.tipCents > 0;
  const methods = unionBy(
    useSelector(selectTenderMethods),
    [methodOf(payment)],
    'id',
  );
  const moneyField = name => ({
    label: paymentEditText[name],
    inputMode: 'decimal',
    selectTextOnFocus: true,
    value: values[name],
    error: errors[name],
    onChangeText: text => onChange({[name]: text}),
    blurOnSubmit: false,
    onSubmitEditing: onSubmit,
    style: styles.field,
  });
  return (
    <View
      role="group"
      aria-label={paymentEditText.payment(number)}
      style={styles.payment}>
      <Text variant="strong">
        {paymentEditText.recordedAs(
          number,
          payment.methodName,
          format.amount(payment.amountCents),
        )}
      </Text>
      <ChipRow
        label={paymentEditText.method}
        layout="wrap"
        options={methods.map(({id, name}) => ({value: id, label: name}))}
        value={values.method.id}
        onChange={id =>
          onChange({method: methods.find(method => method.id === id)})
        }
      />
      <Row style={styles.fields}>
        <Field {...moneyField('amount')} hint={paymentEditText.amountHint} />
        {hasTip && <Field {...moneyField('tip')} />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  payment: {
    gap: spacing.sm,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  fields: {alignItems: 'flex-start'},
  field: {flex: 1},
});
