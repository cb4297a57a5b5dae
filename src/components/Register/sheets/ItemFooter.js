import Button from 'common/Button';
import Row from 'common/Row';
import Stepper from 'common/Stepper';
import Text from 'common/Text';
import {useTypedCount} from 'common/useTypedCount';
import {LIMITS} from 'domain/limits';
import {lineCents} from 'domain/pricing';
import {registerText} from 'localization/register';
import {useFormat} from 'store/hooks';

/** The quantity, and a button with the live price that waits until there is no `problem`. */
export default function ItemFooter({item, action, problem, onQty, onSubmit}) {
  const price = useFormat().money(lineCents(item));
  return (
    <>
      {problem ? (
        <Text role="status" variant="small" tone="amber">
          {problem}
        </Text>
      ) : null}
      <Row>
        {onQty && <Quantity value={item.qty} onChange={qty => onQty(qty)} />}
        <Button
          large
          grow
          variant="accent"
          title={`${action} · ${price}`}
          disabled={Boolean(problem)}
          onPress={onSubmit}
        />
      </Row>
    </>
  );
}

function Quantity({value, onChange}) {
  const count = {value, min: 1, max: LIMITS.qty, onChange};
  useTypedCount(count);
  return <Stepper label={registerText.quantity} {...count} />;
}
