import times from 'lodash/times.js';
import {useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import Keypad from 'common/controls/Keypad';
import Box from 'common/primitives/Box';
import Row from 'common/primitives/Row';
import Text from 'common/primitives/Text';
import {describePinHash} from 'domain/staff/pin';
import {staffText} from 'localization/staff';
import {useFlow, useSetting} from 'store/hooks';
import {tryPin} from 'store/staff/sagas';
import {buzz} from 'store/toasts/sagas';
import {colors, radii, spacing} from 'theme';
import {useLockCountdown} from './useLockCountdown';

/** Collects digits, and tries them as soon as there are as many as the PIN has. */
function usePinEntry(staff, onPassed) {
  const run = useFlow();
  const {length} = describePinHash(staff.pinHash);
  // Keys can arrive faster than the screen is drawn.
  const digits = useRef('');
  const [entered, setEntered] = useState(0);
  const [tries, setTries] = useState(0);
  const [message, setMessage] = useState();

  function setDigits(next) {
    digits.current = next;
    setEntered(next.length);
  }

  async function submit() {
    const result = await run(tryPin, staff.id, digits.current);
    if (result.ok) {
      onPassed(staff.id);
      return;
    }
    run(buzz);
    setDigits('');
    setMessage(result.message);
    setTries(count => count + 1);
  }

  function press(key) {
    if (digits.current.length === length) {
      return;
    }
    setDigits(
      key === 'backspace' ? digits.current.slice(0, -1) : digits.current + key,
    );
    if (digits.current.length === length) {
      submit();
    }
  }

  return {length, entered, tries, message, press};
}

export default function PinPad({staff, onPassed}) {
  const {length, entered, tries, message, press} = usePinEntry(staff, onPassed);
  const lock = useLockCountdown(staff);
  const shuffle = useSetting('staff.shuffleKeypad');
  const problem = lock ? staffText.locked : message;
  return (
    <Box
      role="group"
      aria-label={staffText.enterPin(staff.name)}
      style={styles.pad}>
      {lock ? (
        <Text variant="heading" tone="red" align="center">
          {lock}
        </Text>
      ) : (
        <Dots length={length} entered={entered} />
      )}
      <Text
        aria-live="assertive"
        tone="red"
        align="center"
        style={styles.problem}>
        {problem}
      </Text>
      <Keypad
        key={shuffle && tries}
        shuffle={shuffle}
        disabled={Boolean(lock)}
        onKey={press}
      />
    </Box>
  );
}

function Dots({length, entered}) {
  return (
    <Row
      accessible
      role="img"
      aria-label={staffText.digitsEntered(entered, length)}
      style={styles.dots}>
      {times(length, index => (
        <Box
          key={index}
          style={[styles.dot, index < entered && styles.filled]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  pad: {gap: spacing.sm},
  dots: {height: 28, justifyContent: 'center', gap: spacing.lg},
  dot: {
    width: 16,
    height: 16,
    borderWidth: 2,
    borderColor: colors.control,
    borderRadius: radii.round,
  },
  filled: {borderColor: colors.navy, backgroundColor: colors.navy},
  // Keeps the keys still when a message appears.
  problem: {minHeight: 28},
});
