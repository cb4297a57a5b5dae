import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import Button from 'common/controls/Button';
import IconButton from 'common/controls/IconButton';
import SearchField from 'common/controls/SearchField';
import {useHardwareKeys} from 'common/hooks/useHardwareKeys';
import Screen from 'common/layout/Screen';
import Row from 'common/primitives/Row';
import {orderText} from 'localization/ordering';
import {registerText} from 'localization/register';
import {useFlow, useSetting} from 'store/hooks';
import {goHome} from 'store/register/sagas';
import {selectItemCount} from 'store/register/selectors';
import {spacing} from 'theme';
import ScreenHeader from 'widgets/page/ScreenHeader';
import FireButton from './cart/FireButton';
import FreeTableButton from './cart/FreeTableButton';
import SendAndPay from './cart/SendAndPay';
import Menu from './menu/Menu';
import OrderStrip from './OrderStrip';
import PlacementBar from './PlacementBar';
import {useOrderHeading} from './useOrderHeading';

export default function PhoneRegister({onShowCart}) {
  return (
    <Screen style={styles.screen}>
      <SearchableMenu />
      <PlacementBar />
      <OrderStrip onlyWithOthers />
      <FireButton />
      <FreeTableButton />
      <Row>
        <CartButton onPress={onShowCart} />
        <SendAndPay isCompact />
      </Row>
    </Screen>
  );
}

function SearchableMenu() {
  const heading = useOrderHeading();
  const [query, setQuery] = useState(null);
  useHardwareKeys({GoBack: query !== null && (() => setQuery(null))});
  return (
    <>
      {query === null ? (
        <ScreenHeader {...heading}>
          <FloorButton />
          <IconButton
            icon="search"
            label={registerText.search}
            onPress={() => setQuery('')}
          />
        </ScreenHeader>
      ) : (
        <Row>
          <IconButton
            icon="arrow-left"
            label={registerText.closeSearch}
            onPress={() => setQuery(null)}
          />
          <SearchField
            autoFocus
            label={registerText.search}
            value={query}
            onChangeText={setQuery}
            style={styles.search}
          />
        </Row>
      )}
      <Menu query={query} onQuery={setQuery} />
    </>
  );
}

function FloorButton() {
  const run = useFlow();
  return useSetting('floor.enabled') ? (
    <IconButton
      icon="layout-grid"
      label={registerText.toFloor}
      onPress={() => run(goHome)}
    />
  ) : null;
}

function CartButton({onPress}) {
  const items = orderText.items(useSelector(selectItemCount));
  return (
    <Button
      large
      icon="chevron-up"
      title={items}
      label={registerText.showCart(items)}
      onPress={onPress}
      style={styles.cartButton}
    />
  );
}

const styles = StyleSheet.create({
  screen: {gap: spacing.sm},
  search: {flex: 1},
  cartButton: {
    flexGrow: 1,
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
});
