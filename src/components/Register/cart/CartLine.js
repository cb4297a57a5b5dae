import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {shallowEqual, useSelector} from 'react-redux';
import Badge from 'common/display/Badge';
import Box from 'common/primitives/Box';
import Text from 'common/primitives/Text';
import Touchable from 'common/primitives/Touchable';
import {quantityText} from 'domain/orders/lineText';
import {lineCents} from 'domain/pricing';
import {wholeLine} from 'domain/splits/shares';
import {useFlow, useFormat, useSetting} from 'store/hooks';
import {pickLine} from 'store/register/lineSagas';
import {selectCartLine} from 'store/register/selectors';
import {colors, radii, sizes, spacing} from 'theme';
import {useDishName} from '../useDishName';
import LineControls from './LineControls';
import {lineBadge, lineDetails} from './lineWords';

const LineSummary = memo(({line, grossCents, courseName}) => {
  const format = useFormat();
  const name = useDishName(line);
  const badge = lineBadge(line, useSetting('kitchen.enabled'));
  const details = lineDetails({...line, courseName}, format).join(' · ');
  const struck = line.voided && {tone: 'muted', style: styles.struck};
  return (
    <>
      <Box style={styles.head}>
        <Box style={styles.qty}>
          <Text variant="strong" {...struck}>
            {quantityText(line)}
          </Text>
        </Box>
        <Box style={styles.name}>
          <Text variant="label" {...struck}>
            {name}
          </Text>
        </Box>
        {badge && <Badge {...badge} />}
        {!line.voided && (
          <Text variant="strong" align="right" style={styles.amount}>
            {format.amount(grossCents)}
          </Text>
        )}
      </Box>
      {details || line.note ? (
        <Text variant="small" tone="muted" style={styles.details}>
          {details && line.note ? `${details} · ` : details}
          <Text variant="small" weight="medium">
            {line.note}
          </Text>
        </Text>
      ) : null}
    </>
  );
});

function CartLine({lineId, ref}) {
  const run = useFlow();
  const {line, grossCents, sharedQty, courseName, canChange, isSelected} =
    useSelector(state => selectCartLine(state, lineId), shallowEqual);
  if (!line) {
    return null;
  }
  const shown = sharedQty ? wholeLine(line, sharedQty) : line;
  const summary = (
    <LineSummary
      line={shown}
      grossCents={sharedQty ? lineCents(shown) : grossCents}
      courseName={courseName}
    />
  );
  return (
    <Box
      ref={ref}
      testID="cart-line"
      style={[styles.line, isSelected && styles.selected]}>
      {canChange ? (
        <Touchable
          aria-expanded={isSelected}
          onPress={() => run(pickLine, line)}
          style={styles.summary}>
          {summary}
        </Touchable>
      ) : (
        <Box tabIndex={0} style={styles.summary}>
          {summary}
        </Box>
      )}
      {isSelected && <LineControls line={line} isShared={Boolean(sharedQty)} />}
    </Box>
  );
}

export default memo(CartLine);

const QTY_WIDTH = 24;

const styles = StyleSheet.create({
  line: {borderBottomWidth: 1, borderBottomColor: colors.hairline},
  selected: {
    borderRadius: radii.md,
    borderBottomColor: colors.transparent,
    backgroundColor: colors.accentWash,
  },
  summary: {
    minHeight: sizes.touch,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: 10,
  },
  head: {flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm},
  qty: {minWidth: QTY_WIDTH},
  name: {flex: 1},
  amount: {minWidth: 48},
  details: {marginLeft: QTY_WIDTH + spacing.sm},
  struck: {textDecorationLine: 'line-through'},
});
