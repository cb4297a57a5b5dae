import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import Banner from 'common/Banner';
import Box from 'common/Box';
import Row from 'common/Row';
import Text from 'common/Text';
import Totals from 'common/Totals';
import {isEditable, lockReason} from 'domain/orders/status';
import {registerText} from 'localization/register';
import {useFormat} from 'store/hooks';
import {selectCurrentOrder, selectPaidSoFar} from 'store/register/selectors';
import {spacing} from 'theme';
import BillButtons from './BillButtons';
import FireButton from './FireButton';
import SendAndPay from './SendAndPay';

function Standing() {
  const format = useFormat();
  const order = useSelector(selectCurrentOrder);
  const paid = useSelector(selectPaidSoFar);
  if (!order) {
    return null;
  }
  return (
    <>
      {!isEditable(order) && (
        <Banner
          tone="blue"
          icon="info"
          message={registerText.locked[lockReason(order)]}
        />
      )}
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
