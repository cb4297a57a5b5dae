import {lazyView} from 'widgets/page/lazyView.web';

export const Attention = lazyView(
  () => import('components/Attention/Attention'),
);
export const Bills = lazyView(() => import('components/Bills/Bills'));
export const Manage = lazyView(() => import('components/Manage/Manage'));
export const Reports = lazyView(() => import('components/Reports/Reports'));
export const Settings = lazyView(() => import('components/Settings/Settings'));
export const Split = lazyView(() => import('components/Split/Split'));
