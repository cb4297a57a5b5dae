// A phone has one bundle; the browser twin fetches these after the selling screens.
export {default as Attention} from 'components/Attention/Attention';
export {default as Bills} from 'components/Bills/Bills';
export {default as Manage} from 'components/Manage/Manage';
export {default as Reports} from 'components/Reports/Reports';
export {default as Settings} from 'components/Settings/Settings';
export {default as Split} from 'components/Split/Split';
