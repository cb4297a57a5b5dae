// A phone has one bundle; the browser twin fetches these after the first screen.
export {default as Setup} from 'components/Setup/Setup';
export {default as SignIn} from 'components/SignIn/SignIn';
export {default as Till} from './Till';

export function prefetchViews() {}
