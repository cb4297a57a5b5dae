import {useState} from 'react';
import {useSelector} from 'react-redux';
import Button from 'common/controls/Button';
import Chip from 'common/controls/Chip';
import Field from 'common/controls/Field';
import Sheet from 'common/overlays/Sheet';
import Row from 'common/primitives/Row';
import {tipSuggestions} from 'domain/payments/suggestions';
import {paymentText} from 'localization/payment';
import {useFormat} from 'store/hooks';
import {selectSettings} from 'store/records/selectors';

export default function TipSheet({order, tender, onClose}) {
  const format = useFormat();
  const settings = useSelector(selectSettings);
  const {tipCents, offeredCents, enteredCents = offeredCents} = tender;
  const [field, setField] = useState({
    text: tipCents ? format.typed(tipCents) : '',
  });
  const payingCents = Math.min(enteredCents, offeredCents);
  const suggestions = tipSuggestions(order, settings, payingCents);

  function choose(cents) {
    tender.setTip(cents);
    onClose();
  }

  function submit() {
    const {value, error} = format.parseAmount(field.text);
    if (error) {
      setField({...field, error});
    } else {
      choose(value);
    }
  }

  const footer = (
    <Row>
      <Button grow title={paymentText.noTip} onPress={() => choose(0)} />
      <Button
        grow
        variant="accent"
        title={paymentText.addTip}
        onPress={submit}
      />
    </Row>
  );

  return (
    <Sheet
      title={paymentText.addTip}
      footer={footer}
      onSubmit={submit}
      onClose={onClose}>
      <Row wrap>
        {suggestions.map(tip => (
          <Chip
            key={tip.pct}
            soft
            title={paymentText.suggestedTip(
              format.percent(tip.pct),
              format.amount(tip.tipCents),
            )}
            selected={tipCents > 0 && tip.tipCents === tipCents}
            onPress={() => choose(tip.tipCents)}
          />
        ))}
      </Row>
      <Field
        autoFocus={suggestions.length === 0}
        label={paymentText.tipAmount}
        inputMode="decimal"
        suffix={format.sign}
        value={field.text}
        error={field.error}
        onChangeText={text => setField({text})}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
