import Button from 'common/controls/Button';
import Row from 'common/primitives/Row';
import Text from 'common/primitives/Text';
import {LIMITS} from 'domain/limits';
import {lineCents} from 'domain/pricing';
import {useFormat} from 'store/hooks';
import QuantityStepper from './QuantityStepper';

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
        {onQty && (
          <QuantityStepper value={item.qty} max={LIMITS.qty} onChange={onQty} />
        )}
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
