import Button from 'common/controls/Button';
import ChipRow from 'common/controls/ChipRow';
import {useLayout} from 'common/hooks/useLayout';
import {useLeaveGuard} from 'common/overlays/useLeaveGuard';
import {splitText} from 'localization/split';
import {useFlow, useFormat} from 'store/hooks';
import {makeSplit, splitAndPay, splitAndPrint} from 'store/split/sagas';
import {useRailGuard} from 'widgets/page/railGuard';
import AmountBills from './AmountBills';
import ItemBills from './byItem/ItemBills';
import MoveBar from './byItem/MoveBar';
import DragArea from './drag/DragArea';
import EqualBills from './EqualBills';
import PayButton from './PayButton';
import PrintAllButton from './PrintAllButton';
import SplitFrame from './SplitFrame';
import {usePlan} from './usePlan';

const BILLS_BY_MODE = {
  'by item': ItemBills,
  equal: EqualBills,
  'by amount': AmountBills,
};

const COLUMNS_IN_SIGHT = 3;

function statusOf({isReady, bills, error, hasBadAmount, way}, total) {
  if (isReady) {
    return {
      tone: 'green',
      icon: 'check',
      message: splitText.addsUp(bills.length, total),
    };
  }
  if (error || hasBadAmount) {
    return {
      tone: 'amber',
      icon: 'circle-alert',
      message: error ?? splitText.mendAmount,
    };
  }
  return {
    tone: 'blue',
    icon: 'info',
    message: way === 'by amount' ? splitText.enterAmount : splitText.placeItems,
  };
}

export default function SplitPlanner({order, firstDraft, backTitle, onBack}) {
  const run = useFlow();
  const format = useFormat();
  const {isPhone} = useLayout();
  const planning = usePlan(order, firstDraft);
  const {plan, bills, isReady, arrangement} = planning;
  const Bills = BILLS_BY_MODE[plan.mode];
  const guard = useLeaveGuard(planning.hasWork, splitText.leavePrompt);
  useRailGuard(guard);

  const cardOf = (bill, number) => ({
    number,
    bill: bill && {...order, ...bill, splitMode: plan.mode},
    pay: bill && (
      <PayButton
        number={number}
        cents={bill.totals.totalCents}
        disabled={!isReady}
        onPress={() => run(splitAndPay, order.id, plan, bills.indexOf(bill))}
      />
    ),
  });
  const needsMoveBar =
    plan.mode === 'by item' &&
    arrangement.piece &&
    (isPhone || arrangement.draft.count > COLUMNS_IN_SIGHT);
  return (
    <DragArea>
      <SplitFrame
        order={order}
        backTitle={backTitle}
        onBack={() => guard(onBack)}
        tabs={<Ways planning={planning} />}
        status={statusOf(planning, format.money(order.totals.totalCents))}
        bar={needsMoveBar && <MoveBar arrangement={arrangement} />}
        actions={
          <Actions
            disabled={!isReady}
            onRun={flow => run(flow, order.id, plan)}
          />
        }>
        <Bills planning={planning} cardOf={cardOf} />
      </SplitFrame>
    </DragArea>
  );
}

function Ways({planning: {ways, way, setWay}}) {
  const {isPhone} = useLayout();
  return (
    <ChipRow
      label={splitText.way}
      layout={isPhone ? 'fill' : 'wrap'}
      options={ways.map(value => ({value, label: splitText.ways[value]}))}
      value={way}
      onChange={setWay}
    />
  );
}

function Actions({disabled, onRun}) {
  const {isPhone} = useLayout();
  return (
    <>
      <PrintAllButton
        disabled={disabled}
        onPress={() => onRun(splitAndPrint)}
      />
      <Button
        variant="navy"
        title={splitText.make}
        grow={isPhone}
        disabled={disabled}
        onPress={() => onRun(makeSplit)}
      />
    </>
  );
}
