import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import Button from 'common/controls/Button';
import Row from 'common/primitives/Row';
import {offersDiscount} from 'domain/orders/discounts';
import {splitModes} from 'domain/splits';
import {registerText} from 'localization/register';
import {useFlow} from 'store/hooks';
import {printPreBill} from 'store/printing/sagas';
import {selectSettings} from 'store/records/selectors';
import {
  selectBillToPay,
  selectCurrentOrderId,
  selectIsAmendable,
  selectItemCount,
} from 'store/register/selectors';
import {startSplit} from 'store/split/sagas';
import {spacing} from 'theme';
import {useOpenSheet} from '../sheets/useOpenSheet';

const selectHasBill = state =>
  Boolean(selectBillToPay(state)) && selectItemCount(state) > 0;

// An existing discount can be removed, even after discounts are switched off.
const selectHasDiscount = state => Boolean(selectBillToPay(state)?.discount);

export default function BillButtons() {
  const run = useFlow();
  const openSheet = useOpenSheet();
  const settings = useSelector(selectSettings);
  const orderId = useSelector(selectCurrentOrderId);
  const isAmendable = useSelector(selectIsAmendable);
  const hasDiscount = useSelector(selectHasDiscount);
  const hasBill = useSelector(selectHasBill);
  return (
    <Row wrap>
      {(offersDiscount(settings) || hasDiscount) && (
        <Button
          icon="percent"
          title={registerText.discount}
          disabled={!hasBill || !isAmendable}
          onPress={() => openSheet('discount')}
          style={styles.button}
        />
      )}
      {splitModes(settings).length > 0 && (
        <Button
          icon="split"
          title={registerText.split}
          disabled={!hasBill}
          onPress={() => run(startSplit, orderId)}
          style={styles.button}
        />
      )}
      {settings['receipt.preBill'] && (
        <Button
          icon="printer"
          title={registerText.preBill}
          disabled={!hasBill}
          onPress={() => run(printPreBill, orderId)}
          style={styles.button}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {flexGrow: 1, paddingHorizontal: spacing.sm},
});
