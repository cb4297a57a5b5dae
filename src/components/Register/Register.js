import {useCallback, useState} from 'react';
import {useFocusEffect} from '@react-navigation/native';
import Sheet from 'common/Sheet';
import {useLayout} from 'common/useLayout';
import CartFooter from './cart/CartFooter';
import CartLines from './cart/CartLines';
import OrderMenuButton from './cart/OrderMenuButton';
import PhoneRegister from './PhoneRegister';
import RegisterSheets from './sheets/RegisterSheets';
import TabletRegister from './TabletRegister';
import {useOrderHeading} from './useOrderHeading';

/** The sheets stand outside both layouts, so that turning a tablet loses nothing entered in one. */
export default function Register() {
  const {isPhone} = useLayout();
  const [showsCart, setShowsCart] = useState(false);
  useFocusEffect(useCallback(() => () => setShowsCart(false), []));
  return (
    <>
      {isPhone ? (
        <PhoneRegister onShowCart={() => setShowsCart(true)} />
      ) : (
        <TabletRegister />
      )}
      {showsCart ? (
        <CartSheet onClose={() => setShowsCart(false)} />
      ) : (
        <RegisterSheets />
      )}
    </>
  );
}

function CartSheet({onClose}) {
  return (
    <Sheet
      {...useOrderHeading()}
      tall
      scroll={false}
      headerRight={<OrderMenuButton />}
      footer={<CartFooter />}
      onClose={onClose}>
      <CartLines />
      <RegisterSheets />
    </Sheet>
  );
}
