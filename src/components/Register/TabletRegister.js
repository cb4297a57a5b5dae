import {useState} from 'react';
import {StyleSheet} from 'react-native';
import SearchField from 'common/controls/SearchField';
import Heading from 'common/display/Heading';
import {useLayout} from 'common/hooks/useLayout';
import Screen from 'common/layout/Screen';
import Row from 'common/primitives/Row';
import {registerText} from 'localization/register';
import {useSetting} from 'store/hooks';
import {sizes} from 'theme';
import StatusBadges from 'widgets/page/StatusBadges';
import CartFooter from './cart/CartFooter';
import CartLines from './cart/CartLines';
import OrderMenuButton from './cart/OrderMenuButton';
import Menu from './menu/Menu';
import OrderStrip from './OrderStrip';
import PlacementBar from './PlacementBar';
import {useOrderHeading} from './useOrderHeading';

const LARGEST_CART_SHARE = 0.42;

export default function TabletRegister() {
  const {width} = useLayout();
  const cartSide = useSetting('device.cartSide');
  const cartWidth = Math.min(sizes.cart, width * LARGEST_CART_SHARE);
  return (
    <Screen
      side={<CartColumn />}
      sideWidth={cartWidth}
      sideFirst={cartSide === 'left'}>
      <SearchableMenu />
      <OrderStrip />
    </Screen>
  );
}

function SearchableMenu() {
  const [query, setQuery] = useState(null);
  return (
    <>
      <Row>
        <SearchField
          label={registerText.search}
          value={query ?? ''}
          onChangeText={setQuery}
          selectTextOnFocus
          style={styles.search}
        />
        <StatusBadges />
      </Row>
      <Menu query={query} onQuery={setQuery} />
    </>
  );
}

function CartColumn() {
  return (
    <>
      <CartHeader />
      <PlacementBar />
      <CartLines />
      <CartFooter />
    </>
  );
}

function CartHeader() {
  return (
    <Row>
      <Heading {...useOrderHeading()} />
      <OrderMenuButton />
    </Row>
  );
}

const styles = StyleSheet.create({search: {flex: 1}});
