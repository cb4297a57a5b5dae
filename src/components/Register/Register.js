import {useCallback, useState} from 'react';
import {useFocusEffect} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {useLayout} from 'common/hooks/useLayout';
import Sheet from 'common/overlays/Sheet';
import {selectCurrentOrder} from 'store/register/selectors';
import CartFooter from './cart/CartFooter';
import CartLines from './cart/CartLines';
import OrderMenuButton from './cart/OrderMenuButton';
import PhoneRegister from './PhoneRegister';
import RegisterSheets from './sheets/RegisterSheets';
import TabletRegister from './TabletRegister';
import {useOrderHeading} from './useOrderHeading';

const selectIsPart = state => Boolean(selectCurrentOrder(state)?.part);

/** The sheets stand outside both layouts, so that turning a tablet loses nothing entered in one. */
export default function Register() {
  const {isPhone} = useLayout();
  const [showsCart, setShowsCart] = useState(false);
  // A bill of a split is opened to change what is on it.
  const opensCart = useSelector(selectIsPart) && isPhone;
  useFocusEffect(
    useCallback(() => {
      setShowsCart(opensCart);
      return () => setShowsCart(false);
    }, [opensCart]),
  );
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
