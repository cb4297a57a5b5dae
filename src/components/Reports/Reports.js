export {default} from 'common/ScreenHeader';
