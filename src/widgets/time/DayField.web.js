import {useState} from 'react';
import {unstable_createElement as createElement} from 'react-native-web';
import {inputStyles} from 'common/controls/inputStyles';
import Labelled from 'common/controls/Labelled';
import {useTypeStyle} from 'common/primitives/textSize';

const EARLIEST = '2000-01-01';

/** Picks a day, as 'YYYY-MM-DD', with the browser's date field. */
export default function DayField({value, onChange, ...labelling}) {
  // A day is typed a digit at a time, and is passed on only once it is whole.
  const [draft, setDraft] = useState(null);
  const type = useTypeStyle('label');
  const change = ({target}) => {
    setDraft(target.validity.valid ? null : target.value);
    if (target.validity.valid) {
      onChange(target.value);
    }
  };
  return (
    <Labelled {...labelling}>
      {createElement('input', {
        type: 'date',
        'aria-label': labelling.label,
        required: true,
        min: EARLIEST,
        value: draft ?? value,
        onChange: change,
        onBlur: () => setDraft(null),
        style: [inputStyles.box, type, {boxSizing: 'border-box', minWidth: 0}],
      })}
    </Labelled>
  );
}
