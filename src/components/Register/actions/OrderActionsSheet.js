import {useState} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import ListRow from 'common/controls/ListRow';
import Sheet from 'common/overlays/Sheet';
import Text from 'common/primitives/Text';
import {isInUse} from 'domain/catalogue/records';
import {orderTitle} from 'domain/orders/names';
import {isEditable} from 'domain/orders/status';
import {orderActionsText} from 'localization/floor';
import {selectOtherBill} from 'store/floor/selectors';
import {useFlow, useList, usePerform, useRecord} from 'store/hooks';
import {selectSettings} from 'store/records/selectors';
import {voidBill} from 'store/register/voidSagas';
import GuestSheet from 'widgets/tables/GuestSheet';
import MoveLinesSheet from './MoveLinesSheet';
import {orderActions} from './orderActions';
import TargetSheet from './TargetSheet';

const STEPS = {
  guests: ChangeGuests,
  move: TargetSheet,
  merge: TargetSheet,
  moveLines: MoveLinesSheet,
  handOver: HandOver,
};

/** The Register's menu of what can be done to a whole order. */
export default function OrderActionsSheet({orderId, onClose}) {
  const run = useFlow();
  const perform = usePerform();
  const order = useRecord('order', orderId);
  const settings = useSelector(selectSettings);
  const staff = useList('staff');
  const otherBill = useSelector(state => selectOtherBill(state, orderId));
  const [kind, setKind] = useState(null);
  if (!order) {
    return null;
  }

  const colleagues = staff.filter(
    each => isInUse(each) && each.id !== order.waiterId,
  );
  const actions = orderActions(order, settings, {
    hasColleagues: colleagues.length > 0,
    otherBill,
  });
  const make = async (type, payload) => {
    const {ok} = await (type === 'bill.void'
      ? run(voidBill, orderId)
      : perform(type, {orderId, ...payload}));
    if (ok) {
      onClose();
    }
  };
  const choose = (step, change) => {
    if (step) {
      setKind(step);
    } else {
      make(...change);
    }
  };
  // Nobody has counted the guests of a takeaway that sits down.
  const asksGuests =
    kind === 'move' &&
    isEditable(order) &&
    !order.tableId &&
    settings['floor.guestCount'] === 'required';
  const Step = STEPS[kind];
  return (
    <Sheet size="small" title={orderTitle(order, settings)} onClose={onClose}>
      <View>
        {actions.map(({step, change, ...row}) => (
          <ListRow
            key={row.icon}
            {...row}
            chevron={Boolean(step)}
            onPress={() => choose(step, change)}
          />
        ))}
        {actions.length === 0 && <Text>{orderActionsText.locked}</Text>}
      </View>
      {Step && (
        <Step
          {...{kind, order, colleagues, make}}
          onDone={asksGuests ? () => setKind('guests') : onClose}
          onClose={() => setKind(null)}
        />
      )}
    </Sheet>
  );
}

function ChangeGuests({order, make, onClose}) {
  return (
    <GuestSheet
      table={useRecord('table', order.tableId)}
      suggested={order.guestCount}
      onChoose={guestCount => make('order.setGuests', {guestCount})}
      onClose={onClose}
    />
  );
}

function HandOver({colleagues, make, onClose}) {
  return (
    <Sheet size="small" title={orderActionsText.handOver} onClose={onClose}>
      <View>
        {colleagues.map(({id, name}) => (
          <ListRow
            key={id}
            icon="user"
            title={name}
            onPress={() => make('order.handOver', {waiterId: id})}
          />
        ))}
      </View>
    </Sheet>
  );
}
