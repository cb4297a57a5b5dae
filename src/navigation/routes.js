import Floor from 'components/Floor/Floor';
import Payment from 'components/Payment/Payment';
import Receipt from 'components/Receipt/Receipt';
import Register from 'components/Register/Register';
import {
  Attention,
  Bills,
  Manage,
  Reports,
  Settings,
  Split,
} from './laterScreens';

/**
 * The selling screens. One with an `icon` has a place in the rail; the others
 * light the item that they are `under`. A `kept` screen is hidden when it is
 * left, not unmounted, so that coming back is quick.
 */
export const ROUTES = {
  Floor: {component: Floor, icon: 'layout-grid', kept: true},
  Register: {component: Register, icon: 'utensils', kept: true},
  Bills: {component: Bills, icon: 'receipt-text'},
  Reports: {component: Reports, icon: 'chart-column', forManagers: true},
  Manage: {component: Manage, icon: 'book-open', forManagers: true},
  Settings: {component: Settings, icon: 'settings'},
  Attention: {component: Attention, icon: 'triangle-alert', forManagers: true},
  Payment: {component: Payment, under: 'Register'},
  Split: {component: Split, under: 'Register'},
  Receipt: {component: Receipt, under: 'Register'},
};
