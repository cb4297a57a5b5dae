import {useState} from 'react';
import {useSelector} from 'react-redux';
import Button from 'common/controls/Button';
import {useLayout} from 'common/hooks/useLayout';
import Sheet from 'common/overlays/Sheet';
import Row from 'common/primitives/Row';
import Text from 'common/primitives/Text';
import {floorText} from 'localization/floor';
import {enterBill} from 'store/floor/sagas';
import {selectBillsWithoutTable} from 'store/floor/selectors';
import {useFlow, useSetting} from 'store/hooks';
import {startTakeaway} from 'store/register/sagas';
import {selectOffersTakeaway} from 'store/register/selectors';
import OpenBills from './OpenBills';

/** The Takeaway button and the open bills with no table: a column on a tablet, a bar on a phone. */
export default function WithoutTable() {
  const run = useFlow();
  const {isPhone} = useLayout();
  const bills = useSelector(selectBillsWithoutTable);
  const [isListOpen, setListOpen] = useState(false);
  const enter = bill => {
    setListOpen(false);
    run(enterBill, bill);
  };
  const list = <OpenBills bills={bills} onPress={enter} />;

  if (!isPhone) {
    return (
      <>
        <TakeawayButton />
        <Text role="heading" aria-level={2} variant="strong">
          {floorText.withoutTable}
        </Text>
        {list}
      </>
    );
  }
  return (
    <Row>
      {bills.length > 0 && (
        <Button
          grow
          large
          icon="chevron-up"
          title={floorText.withoutTableCount(bills.length)}
          onPress={() => setListOpen(true)}
        />
      )}
      <TakeawayButton grow />
      {isListOpen && (
        <Sheet
          title={floorText.withoutTable}
          scroll={false}
          onClose={() => setListOpen(false)}>
          {list}
        </Sheet>
      )}
    </Row>
  );
}

function TakeawayButton({grow}) {
  const run = useFlow();
  const label = useSetting('order.takeawayLabel');
  const isOffered = useSelector(selectOffersTakeaway);
  return isOffered ? (
    <Button
      large
      grow={grow}
      variant="accent"
      icon="shopping-bag"
      title={label}
      onPress={() => run(startTakeaway)}
    />
  ) : null;
}
