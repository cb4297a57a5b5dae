import {settingOf} from './registry.js';

const isOn = value =>
  Array.isArray(value) ? value.length > 0 : Boolean(value) && value !== 'off';

/** The setting to turn on before this one has any effect, if there is one. */
export function unmetNeed({needs}, settings) {
  const isMet = needs.length === 0 || needs.some(key => isOn(settings[key]));
  return isMet ? undefined : settingOf(needs[0]);
}
