import Stepper from 'common/controls/Stepper';
import {useTypedCount} from 'common/hooks/useTypedCount';
import {registerText} from 'localization/register';

/** A quantity of 1 to `max`, stepped by touch or typed on a keyboard. */
export default function QuantityStepper({value, max, onChange}) {
  const count = {value, min: 1, max, onChange: qty => onChange(qty)};
  useTypedCount(count);
  return <Stepper label={registerText.quantity} {...count} />;
}
