import Floor from 'components/Floor/Floor';
import Payment from 'components/Payment/Payment';
import Receipt from 'components/Receipt/Receipt';
import Register from 'components/Register/Register';
import {attentionText} from 'localization/attention';
import {billsText} from 'localization/bills';
import {floorText} from 'localization/floor';
import {manageText} from 'localization/manage';
import {registerText} from 'localization/register';
import {reportText} from 'localization/reports';
import {settingsText} from 'localization/settings';
import {selectAttentionCount} from 'store/attention/selectors';
import {lazyView} from 'widgets/page/lazyView';

/**
 * The screens behind the staff PIN, in the rail's order. Those that a plain sale needs load with
 * the till, and the rest are lazy. See "Adding a screen" in docs/architecture.md for the fields.
 */
export const ROUTES = {
  Floor: {
    title: floorText.title,
    icon: 'layout-grid',
    view: Floor,
    kept: true,
    setting: 'floor.enabled',
  },
  Register: {
    title: registerText.title,
    icon: 'utensils',
    view: Register,
    kept: true,
  },
  Bills: {
    title: billsText.title,
    icon: 'receipt-text',
    view: lazyView(() => import('components/Bills/Bills')),
  },
  Reports: {
    title: reportText.title,
    icon: 'chart-column',
    view: lazyView(() => import('components/Reports/Reports')),
    forManagers: true,
  },
  Manage: {
    title: manageText.title,
    icon: 'book-open',
    view: lazyView(() => import('components/Manage/Manage')),
    forManagers: true,
  },
  Settings: {
    title: settingsText.title,
    icon: 'settings',
    view: lazyView(() => import('components/Settings/Settings')),
  },
  Attention: {
    title: attentionText.shortTitle,
    icon: 'triangle-alert',
    view: lazyView(() => import('components/Attention/Attention')),
    forManagers: true,
    selectCount: selectAttentionCount,
  },
  Payment: {under: 'Register', view: Payment},
  Split: {
    under: 'Register',
    view: lazyView(() => import('components/Split/Split')),
  },
  Receipt: {under: 'Register', view: Receipt},
};
