import upperFirst from 'lodash/upperFirst.js';
import {settingsText} from '../../localization/settings.js';

function describeChoice({optionsAreMoney}, option, format) {
  if (typeof option === 'number') {
    return optionsAreMoney ? format.money(option) : String(option);
  }
  return (
    settingsText.optionName(option) ?? upperFirst(option).replace(/_/g, ' ')
  );
}

const describeText = (_, text) => text || settingsText.notSet;

const DESCRIBERS = {
  toggle: (_, isOn) => (isOn ? settingsText.on : settingsText.off),
  choice: describeChoice,
  number: ({unit}, count) => (unit ? `${count} ${unit}` : String(count)),
  percent: (_, value, format) => format.percent(value),
  money: (_, cents, format) => format.money(cents),
  time: (_, time, format) => format.clock(time),
  text: describeText,
  address: describeText,
  list: ({item}, entries, format) =>
    entries.map(entry => describeValue(item, entry, format)).join(', ') ||
    settingsText.none,
};

/** A value in words. Records have names of their own, and are not covered. */
export function describeValue(setting, value, format) {
  return DESCRIBERS[setting.type](setting, value, format);
}
