import range from 'lodash/range';
import xor from 'lodash/xor';
import {useState} from 'react';
import Button from 'common/controls/Button';
import Chip from 'common/controls/Chip';
import Sheet from 'common/overlays/Sheet';
import Row from 'common/primitives/Row';
import {sharersOf} from 'domain/splits/draft';
import {splitText} from 'localization/split';
import {useSetting} from 'store/hooks';

export default function ShareSheet({
  name,
  arrangement: {draft, piece, actions},
  onClose,
}) {
  const canAdd = draft.count < useSetting('split.maxBills');
  const positions = range(draft.count);
  const sharers = sharersOf(draft, piece);
  const [chosen, setChosen] = useState(
    sharers.length > 1 ? sharers : positions,
  );
  const addBill = () => {
    setChosen([...chosen, draft.count]);
    actions.addBill();
  };
  const share = () => chosen.length > 0 && actions.shareAmong(chosen);
  return (
    <Sheet
      title={splitText.shareTitle(name)}
      subtitle={splitText.shareHint}
      size="small"
      onClose={onClose}
      onSubmit={share}
      footer={
        <Button
          variant="accent"
          large
          title={splitText.shareAmong(chosen.length)}
          disabled={chosen.length === 0}
          onPress={share}
        />
      }>
      <Row wrap>
        {positions.map(position => (
          <Chip
            key={position}
            title={splitText.bill(position + 1)}
            selected={chosen.includes(position)}
            onPress={() => setChosen(xor(chosen, [position]))}
          />
        ))}
        {canAdd && (
          <Button
            icon="plus"
            title={splitText.newBill}
            label={splitText.addBill}
            onPress={addBill}
          />
        )}
      </Row>
    </Sheet>
  );
}
