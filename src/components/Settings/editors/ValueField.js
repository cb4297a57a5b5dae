import Field from 'common/controls/Field';
import {inputStyles} from 'common/controls/inputStyles';
import {useFormat} from 'store/hooks';

const INPUT_MODES = {
  number: 'numeric',
  percent: 'decimal',
  money: 'decimal',
  address: 'url',
};

/** A field with the keypad and the unit of a type of value. The row shows its error. */
export default function ValueField({of: {type, unit}, isInvalid, ...field}) {
  const {sign} = useFormat();
  return (
    <Field
      hideLabel
      inputMode={INPUT_MODES[type]}
      suffix={{percent: '%', money: sign}[type] ?? unit}
      autoCapitalize={type === 'text' ? 'sentences' : 'none'}
      autoCorrect={false}
      enterKeyHint="done"
      aria-invalid={isInvalid}
      boxStyle={isInvalid && inputStyles.invalid}
      {...field}
    />
  );
}
