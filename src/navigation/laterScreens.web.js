import {lazyScreen} from './lazyScreen.web';

export const Attention = lazyScreen(
  () => import('components/Attention/Attention'),
);
export const Bills = lazyScreen(() => import('components/Bills/Bills'));
export const Manage = lazyScreen(() => import('components/Manage/Manage'));
export const Reports = lazyScreen(() => import('components/Reports/Reports'));
export const Settings = lazyScreen(
  () => import('components/Settings/Settings'),
);
export const Split = lazyScreen(() => import('components/Split/Split'));
