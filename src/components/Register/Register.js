import {useLayout} from 'common/useLayout';
import PhoneRegister from './PhoneRegister';
import TabletRegister from './TabletRegister';

export default function Register() {
  return useLayout().isPhone ? <PhoneRegister /> : <TabletRegister />;
}
