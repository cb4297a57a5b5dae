import Badge from 'common/display/Badge';
import {orderStatusText} from 'localization/common';

const TONES = {
  open: 'blue',
  sent: 'green',
  billing: 'amber',
  split: 'amber',
  paid: 'green',
  voided: 'red',
};

export default function OrderStatusBadge({status}) {
  return <Badge title={orderStatusText[status]} tone={TONES[status]} />;
}
