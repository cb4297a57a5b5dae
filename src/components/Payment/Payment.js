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

  // Runs however the screen is left: by Back, by the rail, or when the till locks.
  useEffect(() => () => run(stopSettling, orderId), [run, orderId]);

  return order && isOpen(order) ? (
    <OpenBill key={orderId} order={order} />
  ) : (
    <ClosedBill order={order} />
  );
}
