import {useState} from 'react';
import Keypad from 'common/controls/Keypad';
import Labelled from 'common/controls/Labelled';
import Text from 'common/primitives/Text';
import SmallSheet from './SmallSheet';

const MOST_KEYS = 12;

/** Takes a number in place of `current`. `read(text)` gives `{value}` or `{error}`. */
export default function KeypadSheet({
  label,
  current,
  decimalMark,
  read,
  onValue,
  ...sheet
}) {
  const [typed, setTyped] = useState('');
  const [error, setError] = useState();
  const press = key => {
    setError(undefined);
    setTyped(text =>
      key === 'backspace'
        ? text.slice(0, -1)
        : (text + key).slice(0, MOST_KEYS),
    );
  };
  const save = () => {
    const result = read(typed || current);
    setError(result.error);
    if (!result.error) {
      onValue(result.value);
    }
  };
  return (
    <SmallSheet {...sheet} onSubmit={save}>
      <Labelled label={label} error={error}>
        <Text
          aria-live="polite"
          variant="figure"
          tone={typed ? 'default' : 'muted'}
          align="right"
          numberOfLines={1}>
          {typed || current}
        </Text>
      </Labelled>
      <Keypad onKey={press} decimalMark={decimalMark} />
    </SmallSheet>
  );
}
