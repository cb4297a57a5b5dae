import {useState} from 'react';
import Chip from 'common/Chip';
import Row from 'common/Row';
import Stepper from 'common/Stepper';
import Text from 'common/Text';
import {useTypedCount} from 'common/useTypedCount';
import {registerText} from 'localization/register';
import {changeLine} from 'store/register/lineSagas';
import SmallSheet from './SmallSheet';
import {useSubmit} from './useSubmit';

/** Asks how many of a line to void. It starts at one, as a void cannot be undone. */
export default function VoidSheet({line, onClose}) {
  const submit = useSubmit(onClose);
  const [qty, setQty] = useState(1);
  return (
    <SmallSheet
      title={line.name}
      action={registerText.voidSome(qty, line.qty)}
      onClose={onClose}
      onSubmit={() => submit(changeLine, 'line.void', line.id, {qty})}>
      <Text variant="label">{registerText.howMany}</Text>
      <HowMany value={qty} max={line.qty} onChange={next => setQty(next)} />
    </SmallSheet>
  );
}

function HowMany({value, max, onChange}) {
  const count = {value, min: 1, max, onChange};
  useTypedCount(count);
  return (
    <Row spread>
      <Stepper label={registerText.quantity} {...count} />
      <Chip
        soft
        title={registerText.allOf(max)}
        selected={value === max}
        onPress={() => onChange(max)}
      />
    </Row>
  );
}
