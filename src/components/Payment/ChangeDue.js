import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import IconButton from 'common/controls/IconButton';
import Box from 'common/primitives/Box';
import Icon from 'common/primitives/Icon';
import Row from 'common/primitives/Row';
import Text from 'common/primitives/Text';
import {paymentText} from 'localization/payment';
import {useFormat, useOrderTitle, useRecord} from 'store/hooks';
import {selectChangeDue} from 'store/payment/selectors';
import {changeGiven} from 'store/payment/slice';
import {colors, sizes, spacing} from 'theme';

/** The last sale's change and call number, above whichever screen follows, until seen or the next is paid. */
export default function ChangeDue({style}) {
  const changeDue = useSelector(selectChangeDue);
  return changeDue && <Strip {...changeDue} style={style} />;
}

function Strip({orderId, changeCents, style}) {
  const dispatch = useDispatch();
  const format = useFormat();
  const order = useRecord('order', orderId);
  const titleOf = useOrderTitle();
  const title = order && titleOf(order);
  return (
    <Row role="status" style={[styles.strip, style]}>
      <Icon name={changeCents ? 'coins' : 'circle-check'} tone="green" />
      <Box style={styles.words}>
        <Text variant="heading" tone="green">
          {changeCents
            ? paymentText.changeDue(format.money(changeCents))
            : title}
        </Text>
        {order && (
          <Text variant="strong" numberOfLines={1}>
            {changeCents ? title : paymentText.billPaid(order.receiptNumber)}
          </Text>
        )}
      </Box>
      <IconButton
        icon="check"
        label={changeCents ? paymentText.changeGiven : paymentText.numberGiven}
        onPress={() => dispatch(changeGiven())}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: sizes.touchLarge,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.greenTint,
  },
  words: {flex: 1, minWidth: 0},
});
