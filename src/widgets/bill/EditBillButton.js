import Button from 'common/controls/Button';
import {isAmendable} from 'domain/orders/status';
import {splitText} from 'localization/split';
import {useFlow} from 'store/hooks';
import {showPart} from 'store/register/sagas';

/** Opens an unpaid bill of a split on the Register, for a discount, a void or more items. */
export default function EditBillButton({bill, ...look}) {
  const run = useFlow();
  return bill.parentOrderId && isAmendable(bill) ? (
    <Button
      {...look}
      title={splitText.edit}
      label={splitText.onBill(splitText.edit, bill.part)}
      onPress={() => run(showPart, bill.id)}
    />
  ) : null;
}
