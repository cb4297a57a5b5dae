export {GROUPS, SETTINGS, settingOf} from './registry.js';
