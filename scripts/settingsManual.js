import {createFormat} from '../src/domain/format/index.js';
import {describeValue} from '../src/domain/settings/describe.js';
import {GROUPS, SETTINGS, settingOf} from '../src/domain/settings/registry.js';

const LONGEST_LISTED_CHOICE = 12;
const format = createFormat('USD');

const RECORD_NAMES = {
  tax: 'the id of a tax',
  area: 'the id of an area',
  category: 'the id of a category',
  paymentMethod: 'the id of a payment method',
};

const INTRODUCTION = `# Settings

<!-- Written by \`node scripts/writeSettingsManual.js\` from src/domain/settings. -->

There are ${SETTINGS.length} settings, and the till works without changing any. Open **Settings** and
search in your own words: "gratuity big table", "86" and "reciept copys" all work. A result is
changed where it stands. **Changed** lists those that differ from their default, each with a reset.
The default of the time zone and the formats is what set-up chose, on whichever device you look.

| Kept for | Who may change it | Offline |
| --- | --- | --- |
| Outlet | A manager. Other devices follow with no restart | No |
| Device | Anyone at that device | Yes |
| Device, manager | A manager at that device | Yes |

A bill keeps the service charge and rounding with which it was opened. Any combination of settings
may be saved: one that depends on another is ignored while the other is off.

Over the [API](api.md), \`PUT /settings\` takes the keys and values below. Amounts are in the
currency's minor unit, and \`null\` goes back to the default; for a time zone or format, that is the built-in one, not set-up's.

## How well the search does

It also finds the forms of Manage, such as the receipt's footer, and says when nothing matches.
These model-labelled queries were never used for tuning:

| Queries | Result |
| --- | --- |
| 50 for a setting | 50 find it in the first three results, 49 first |
| 100 for a setting or a form | 96 find it in the first three results, 89 first |
| 20 for what the till does not have | 16 are told so; the rest get unrelated results |

The same model wrote the queries and the settings' other words, so expect less from real owners.
The queries are in \`test/settingQueries\`, and \`npm test -- settings/search\` fails if fewer than 95% find their answer.

## Adding a setting

1. Declare it in its group's file in \`src/domain/settings/groups\`. The screen, the search and the
   checks on device and server follow from that.
2. Read it with \`tx.setting(key)\` in a rule, or \`useSetting(key)\` on a screen.
3. Show its effect in a \`settingEffect\` test. A check fails for a key without one, and for a
   choice with an option that is not tried or does the same as another.
4. Run \`node scripts/writeSettingsManual.js\`.
`;

const range = ({min, max, unit, zeroMeans}) =>
  [`${min}–${max}`, unit, zeroMeans && `(0 is ${zeroMeans})`]
    .filter(Boolean)
    .join(' ');

function choices({options, recordKind}) {
  if (options.length > LONGEST_LISTED_CHOICE) {
    return 'an IANA name, such as `Europe/London`';
  }
  const fixed = options.map(option => `\`${option}\``);
  return [...fixed, RECORD_NAMES[recordKind]].filter(Boolean).join(', ');
}

const VALUES = {
  toggle: () => '`true`, `false`',
  choice: choices,
  number: range,
  percent: setting => range({...setting, unit: '%'}),
  money: ({zeroMeans}) =>
    zeroMeans ? `an amount (0 is ${zeroMeans})` : 'an amount',
  text: setting => range({...setting, unit: 'characters'}),
  time: () => '`HH:mm`',
  address: () => '`host` or `host:port`',
  list: list =>
    `a list of ${range(list)}, each ${VALUES[list.item.type](list.item)}`,
};

function defaultOf(setting) {
  if (setting.setBy) {
    return `Set at ${setting.setBy}`;
  }
  const value = describeValue(setting, setting.default, format);
  return setting.defaultFor ? `By currency; for USD, ${value}` : value;
}

function scopeOf({scope, needsManager}) {
  if (scope === 'outlet') {
    return 'Outlet';
  }
  return needsManager ? 'Device, manager' : 'Device';
}

function row(setting) {
  const needs = setting.needs
    .map(key => `_${settingOf(key).label}_`)
    .join(' or ');
  const cells = [
    `**${setting.label}** \`${setting.key}\``,
    needs ? `${setting.help} Needs ${needs}.` : setting.help,
    VALUES[setting.type](setting),
    defaultOf(setting),
    scopeOf(setting),
  ];
  return `| ${cells.join(' | ')} |`;
}

const section = ({name, settings}) => `## ${name}

| Setting | What it does | Values | Default | Kept for |
| --- | --- | --- | --- | --- |
${settings.map(row).join('\n')}
`;

export const MANUAL_PATH = new URL('../docs/settings.md', import.meta.url);

export const settingsManual = () =>
  [INTRODUCTION, ...GROUPS.map(section)].join('\n');
