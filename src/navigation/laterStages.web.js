import {lazyView} from 'widgets/page/lazyView.web';

export {prefetchViews} from 'widgets/page/lazyView.web';

export const Till = lazyView(() => import('./ContainedTill.web'));
export const SignIn = lazyView(() => import('components/SignIn/SignIn'));
export const Setup = lazyView(() => import('components/Setup/Setup'));
