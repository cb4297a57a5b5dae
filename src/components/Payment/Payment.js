import {useEffect} from 'react';
import {isOpen} from 'domain/orders/status';
import {useFlow, useRecord} from 'store/hooks';
import {stopSettling} from 'store/payment/sagas';
import ClosedBill from './ClosedBill';
import OpenBill from './OpenBill';

export default function Payment({route}) {
  const {orderId} = route.params;
  const order = useRecord('order', orderId);
  const run = useFlow();

  // However the screen is left: Back, the rail, or the till locking.
  useEffect(() => () => run(stopSettling, orderId), [run, orderId]);

  return order && isOpen(order) ? (
    <OpenBill key={orderId} order={order} />
  ) : (
    <ClosedBill order={order} />
  );
}
