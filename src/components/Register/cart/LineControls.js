import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import Button from 'common/controls/Button';
import IconButton from 'common/controls/IconButton';
import Stepper from 'common/controls/Stepper';
import Row from 'common/primitives/Row';
import {LIMITS} from 'domain/limits';
import {registerText} from 'localization/register';
import {useFlow} from 'store/hooks';
import {changeQty, removeLine} from 'store/register/lineSagas';
import {selectOffersNotes} from 'store/register/selectors';
import {startVoid} from 'store/register/voidSagas';
import {spacing} from 'theme';
import {useOpenSheet} from '../sheets/useOpenSheet';
import SharedControls from './SharedControls';

export default function LineControls({line, isShared}) {
  const openSheet = useOpenSheet();
  const open = name => openSheet(name, {lineId: line.id});
  const OwnControls = line.sentToKitchen ? SentControls : UnsentControls;
  const Controls = isShared ? SharedControls : OwnControls;
  return (
    <Row spread wrap style={styles.controls}>
      <Controls line={line} open={open} />
    </Row>
  );
}

function UnsentControls({line, open}) {
  const run = useFlow();
  const offersNotes = useSelector(selectOffersNotes);
  return (
    <>
      <Stepper
        label={registerText.quantity}
        value={line.qty}
        max={LIMITS.qty}
        onChange={(_, step) => run(changeQty, line.id, step)}
        onPressValue={() => open('quantity')}
      />
      <Row>
        {offersNotes && (
          <Button title={registerText.note} onPress={() => open('note')} />
        )}
        <Button title={registerText.edit} onPress={() => open('editLine')} />
        <IconButton
          icon="trash"
          label={registerText.remove(line.name)}
          onPress={() => run(removeLine, line.id)}
        />
      </Row>
    </>
  );
}

function SentControls({line, open}) {
  const run = useFlow();
  return (
    <>
      <Button
        icon="plus"
        title={registerText.oneMore}
        onPress={() => run(changeQty, line.id, 1)}
      />
      <Row>
        <Button title={registerText.edit} onPress={() => open('editLine')} />
        <Button
          variant="danger"
          title={registerText.void}
          onPress={() => run(startVoid, line)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  controls: {padding: spacing.sm, paddingTop: 0},
});
