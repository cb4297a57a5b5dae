import {useDispatch, useSelector} from 'react-redux';
import Banner from 'common/Banner';
import Button from 'common/Button';
import {orderName} from 'domain/orders/names';
import {paymentText} from 'localization/payment';
import {useFormat, useRecord, useSetting} from 'store/hooks';
import {selectChangeDue} from 'store/payment/selectors';
import {changeGiven} from 'store/payment/slice';

/** The last tender's change, above whichever screen follows, until it is given or the next is taken. */
export default function ChangeDue({style}) {
  const changeDue = useSelector(selectChangeDue);
  return changeDue && <Strip {...changeDue} style={style} />;
}

function Strip({orderId, changeCents, style}) {
  const dispatch = useDispatch();
  const format = useFormat();
  const order = useRecord('order', orderId);
  const takeawayLabel = useSetting('order.takeawayLabel');
  const name = order && orderName(order, takeawayLabel);
  return (
    <Banner
      tone="green"
      icon="coins"
      message={paymentText.changeDue(format.money(changeCents), name)}
      style={style}>
      <Button
        title={paymentText.changeGiven}
        onPress={() => dispatch(changeGiven())}
      />
    </Banner>
  );
}
