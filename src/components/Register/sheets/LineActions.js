import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import Button from 'common/controls/Button';
import Row from 'common/primitives/Row';
import {offersDiscount} from 'domain/orders/discounts';
import {registerText} from 'localization/register';
import {useFlow, useRecord} from 'store/hooks';
import {selectSettings} from 'store/records/selectors';
import {toggleSoldOut} from 'store/register/menuSagas';
import {colors, spacing} from 'theme';
import {useOpenSheet} from './useOpenSheet';

export default function LineActions({line, saveFirst, onRemove}) {
  const run = useFlow();
  const openSheet = useOpenSheet();
  const settings = useSelector(selectSettings);
  const product = useRecord('product', line.productId);
  const takesDiscount =
    offersDiscount(settings, true) || Boolean(line.discount);
  const goOnTo = name => async () => {
    if (await saveFirst()) {
      openSheet(name, {lineId: line.id});
    }
  };
  return (
    <Row wrap style={styles.actions}>
      {settings['order.priceOverride'] !== 'nobody' && (
        <Button
          icon="tag"
          title={registerText.price}
          onPress={goOnTo('price')}
        />
      )}
      {(takesDiscount || settings['discount.comps']) && (
        <Button
          icon="percent"
          title={
            takesDiscount ? registerText.discount : registerText.onTheHouse
          }
          onPress={goOnTo('discount')}
        />
      )}
      {product?.available && !product.deleted && (
        <Button
          icon="ban"
          title={registerText.markSoldOut}
          onPress={() => run(toggleSoldOut, product)}
        />
      )}
      {!line.sentToKitchen && (
        <Button
          icon="trash"
          title={registerText.removeLine}
          onPress={onRemove}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
});
