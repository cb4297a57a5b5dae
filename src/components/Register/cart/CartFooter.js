import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import Button from 'common/controls/Button';
import Banner from 'common/display/Banner';
import Box from 'common/primitives/Box';
import Row from 'common/primitives/Row';
import Text from 'common/primitives/Text';
import {isAmendable, isEditable, lockReason} from 'domain/orders/status';
import {registerText} from 'localization/register';
import {splitText} from 'localization/split';
import {useFlow, useFormat} from 'store/hooks';
import {selectCurrentOrder, selectPaidSoFar} from 'store/register/selectors';
import {startSplit} from 'store/split/sagas';
import {spacing} from 'theme';
import Totals from 'widgets/bill/Totals';
import BillButtons from './BillButtons';
import FireButton from './FireButton';
import SendAndPay from './SendAndPay';

/** Why the order is locked, or that it is one bill of a split. Either leads to the split's bills. */
function Notice({order}) {
  const run = useFlow();
  const isPart = isAmendable(order);
  const message = isPart
    ? splitText.onlyThisBill(order.part)
    : registerText.locked[lockReason(order)];
  return (
    <Banner tone="blue" icon="info" message={message}>
      {(isPart || order.status === 'split') && (
        <Button
          title={isPart ? splitText.allBills : splitText.editOne}
          onPress={() => run(startSplit, order.id)}
        />
      )}
    </Banner>
  );
}

function Standing() {
  const format = useFormat();
  const order = useSelector(selectCurrentOrder);
  const paid = useSelector(selectPaidSoFar);
  if (!order) {
    return null;
  }
  return (
    <>
      {!isEditable(order) && <Notice order={order} />}
      <Totals order={order} />
      {paid > 0 && (
        <Row spread>
          <Text variant="label" tone="green">
            {registerText.paidSoFar}
          </Text>
          <Text variant="label" tone="green">
            {format.amount(paid)}
          </Text>
        </Row>
      )}
    </>
  );
}

export default function CartFooter() {
  return (
    <Box style={styles.footer}>
      <FireButton />
      <Standing />
      <BillButtons />
      <Row>
        <SendAndPay />
      </Row>
    </Box>
  );
}

const styles = StyleSheet.create({footer: {gap: spacing.sm}});
