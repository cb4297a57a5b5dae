import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import Button from 'common/controls/Button';
import EmptyState from 'common/display/EmptyState';
import Screen from 'common/layout/Screen';
import {splitObstacle} from 'domain/orders/family';
import {splitModes} from 'domain/splits';
import {draftOfBills} from 'domain/splits/draft';
import {commonText} from 'localization/common';
import {splitText} from 'localization/split';
import {useFlow, useParts, usePerform} from 'store/hooks';
import {stopSettling} from 'store/payment/sagas';
import {selectSettings} from 'store/records/selectors';
import {goHome, showOrder} from 'store/register/sagas';
import {selectSplitRoot} from 'store/split/selectors';
import SplitBills from './SplitBills';
import SplitPlanner from './SplitPlanner';

export default function Split({route}) {
  const root = useSelector(state =>
    selectSplitRoot(state, route.params.orderId),
  );
  return root ? (
    <SplitOf key={root.id} root={root} />
  ) : (
    <Unavailable message={splitText.notOpen} />
  );
}

/** Plans a split until there is one; then shows its bills, any of which can be planned in turn. */
function SplitOf({root}) {
  const run = useFlow();
  const perform = usePerform();
  const bills = useParts(root.id);
  const canSplit = splitModes(useSelector(selectSettings)).length > 0;
  const [againId, setAgainId] = useState();
  const [undoneDraft, setUndoneDraft] = useState();
  useEffect(() => () => run(stopSettling, root.id), [run, root.id]);

  const backToOrder = () => run(showOrder, root.id);
  const undo = orderId => {
    const wasByItem = bills.every(bill => bill.splitMode === 'by item');
    setUndoneDraft(wasByItem ? draftOfBills(root, bills) : undefined);
    setAgainId(undefined);
    perform('split.undo', {orderId});
  };

  const again = bills.find(bill => bill.id === againId && !splitObstacle(bill));
  if (again && canSplit) {
    return (
      <SplitPlanner
        key={again.id}
        order={again}
        backTitle={splitText.bills}
        onBack={() => setAgainId(undefined)}
      />
    );
  }
  if (bills.length > 0) {
    return (
      <SplitBills
        root={root}
        bills={bills}
        onBack={backToOrder}
        onUndo={undo}
        onSplitAgain={canSplit && setAgainId}
      />
    );
  }
  const obstacle = canSplit ? splitObstacle(root) : splitText.allOff;
  return obstacle ? (
    <Unavailable message={obstacle} />
  ) : (
    <SplitPlanner
      order={root}
      firstDraft={undoneDraft}
      backTitle={splitText.order}
      onBack={backToOrder}
    />
  );
}

function Unavailable({message}) {
  const run = useFlow();
  return (
    <Screen>
      <EmptyState icon="split" message={message}>
        <Button
          variant="navy"
          title={commonText.done}
          onPress={() => run(goHome)}
        />
      </EmptyState>
    </Screen>
  );
}
