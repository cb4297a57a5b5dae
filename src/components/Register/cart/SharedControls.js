import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import Button from 'common/controls/Button';
import Row from 'common/primitives/Row';
import Text from 'common/primitives/Text';
import {offersDiscount} from 'domain/orders/discounts';
import {quantityText} from 'domain/orders/lineText';
import {registerText} from 'localization/register';
import {splitText} from 'localization/split';
import {useFlow} from 'store/hooks';
import {selectSettings} from 'store/records/selectors';
import {changeLine} from 'store/register/lineSagas';
import {startVoid} from 'store/register/voidSagas';

/** The buttons of an item that other bills of the split pay for too. They act on this bill's share. */
export default function SharedControls({line, open}) {
  const run = useFlow();
  const settings = useSelector(selectSettings);
  return (
    <>
      <Text variant="small" style={styles.share}>
        {splitText.onThisBill(quantityText(line))}
      </Text>
      <Row>
        {(offersDiscount(settings, true) || settings['discount.comps']) && (
          <Button
            title={registerText.discount}
            label={splitText.discountShare(line.name)}
            onPress={() => open('discount')}
          />
        )}
        {line.sentToKitchen ? (
          <Button
            variant="danger"
            title={registerText.void}
            onPress={() => run(startVoid, line)}
          />
        ) : (
          <Button
            title={line.qty > 1 ? splitText.removeOne : registerText.removeLine}
            onPress={() => run(changeLine, 'line.remove', line.id, {qty: 1})}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({share: {flexShrink: 1}});
