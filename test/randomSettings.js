import times from 'lodash/times.js';
import uniq from 'lodash/uniq.js';
import {SETTINGS} from '../src/domain/settings/registry.js';
import {checkSetting} from '../src/domain/settings/values.js';
import {DEFAULT_RECORDS} from './menu.js';

/** The id of a record that was deleted after a setting named it. */
export const SINCE_DELETED = 'since-deleted';

const LETTERS = [...'abcxyzé$<&"茶ش'];

/** Half the time at a limit, where trouble is likeliest. */
const within = (random, min, max) =>
  random.chance(50) ? random.pick([min, max]) : random.int(min, max);

const VALUES = {
  toggle: random => random.chance(50),
  number: (random, {min, max}) => within(random, min, max),
  percent: (random, {min, max}) => within(random, min * 100, max * 100) / 100,
  money: (random, {min, max}) => within(random, min, random.pick([5000, max])),
  time: random => `${random.int(0, 23)}:${random.int(10, 59)}`,
  address: random => random.pick(['', 'printer.invalid']),
  text: (random, {min, max}) =>
    times(within(random, min, max), () => random.pick(LETTERS)).join(''),
  choice(random, {options, recordKind}) {
    const ids = DEFAULT_RECORDS[recordKind]?.map(({id}) => id);
    return random.pick(ids ? [...options, ...ids, SINCE_DELETED] : options);
  },
  list: (random, {min, max, item}) =>
    uniq(
      times(random.int(min, Math.min(max, 6)), () =>
        VALUES[item.type](random, item),
      ),
    ),
};

/** `{key: value}` for every setting, each a value that an owner could save. */
export const randomSettings = random =>
  Object.fromEntries(
    SETTINGS.map(setting => {
      const {value, error} = checkSetting(
        setting.key,
        VALUES[setting.type](random, setting),
      );
      if (error) {
        throw new Error(`${setting.key}: ${error}`);
      }
      return [setting.key, value];
    }),
  );
