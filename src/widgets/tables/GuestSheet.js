import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import chunk from 'lodash/chunk';
import range from 'lodash/range';
import Button from 'common/controls/Button';
import Keypad from 'common/controls/Keypad';
import {useHardwareKeys} from 'common/hooks/useHardwareKeys';
import Sheet from 'common/overlays/Sheet';
import Row from 'common/primitives/Row';
import Text from 'common/primitives/Text';
import {LIMITS} from 'domain/limits';
import {tableName} from 'domain/orders/names';
import {commonText} from 'localization/common';
import {floorText} from 'localization/floor';
import {orderText} from 'localization/ordering';
import {spacing} from 'theme';

const QUICK_COUNTS = 12;

/** Asks for a number of guests: one tap for most parties, a keypad for larger ones. */
export default function GuestSheet({
  table,
  suggested,
  canSkip,
  onChoose,
  onClose,
}) {
  const [typed, setTyped] = useState(null);
  return (
    <Sheet
      size="small"
      title={floorText.howManyGuests}
      subtitle={`${tableName(table.label)} · ${floorText.seats(table.seats)}`}
      onClose={onClose}>
      {typed === null ? (
        <QuickCounts {...{suggested, canSkip, onChoose}} onType={setTyped} />
      ) : (
        <TypedCount typed={typed} onType={setTyped} onChoose={onChoose} />
      )}
    </Sheet>
  );
}

function QuickCounts({suggested, canSkip, onChoose, onType}) {
  const counts = [...range(1, QUICK_COUNTS), Math.max(QUICK_COUNTS, suggested)];
  useHardwareKeys({
    ...Object.fromEntries(
      range(1, 10).map(digit => [digit, () => onType(String(digit))]),
    ),
    Enter: () => onChoose(suggested),
  });
  const drawCount = count => (
    <Button
      key={count}
      grow
      large
      variant={count === suggested ? 'tint' : 'outline'}
      selected={count === suggested}
      label={orderText.guests(count)}
      onPress={() => onChoose(count)}>
      <Text
        variant="heading"
        weight="medium"
        tone={count === suggested ? 'accent' : 'default'}>
        {count}
      </Text>
    </Button>
  );
  return (
    <View style={styles.counts}>
      {chunk(counts, 4).map(row => (
        <Row key={row[0]}>{row.map(drawCount)}</Row>
      ))}
      <Row>
        <Button grow title={floorText.moreGuests} onPress={() => onType('')} />
        {canSkip && (
          <Button
            grow
            title={floorText.skipGuests}
            onPress={() => onChoose(suggested)}
          />
        )}
      </Row>
    </View>
  );
}

function TypedCount({typed, onType, onChoose}) {
  const count = Number(typed);
  const confirm =
    count >= 1 && count <= LIMITS.guests ? () => onChoose(count) : undefined;
  const type = key =>
    onType(text =>
      key === 'backspace'
        ? text.slice(0, -1)
        : (text + key).replace(/^0/, '').slice(0, String(LIMITS.guests).length),
    );
  return (
    <>
      <Text variant="figure" align="center" aria-live="polite">
        {count}
      </Text>
      <Text variant="small" tone="muted" align="center">
        {floorText.guestRange(LIMITS.guests)}
      </Text>
      <Keypad onKey={type} onEnter={confirm} />
      <Button
        large
        variant="accent"
        title={commonText.confirm}
        disabled={!confirm}
        onPress={confirm}
      />
    </>
  );
}

const styles = StyleSheet.create({counts: {gap: spacing.sm}});
