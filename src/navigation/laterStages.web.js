import {lazyScreen} from './lazyScreen.web';

export {prefetchScreens} from './lazyScreen.web';

export const Setup = lazyScreen(() => import('components/Setup/Setup'));
export const Till = lazyScreen(() => import('./Till'));
