// Cuts moment-timezone's database (730 kB) down to the years that a till can
// meet. Run it after upgrading moment-timezone.
import {writeFileSync} from 'node:fs';
import moment from 'moment-timezone';
import 'moment-timezone/moment-timezone-utils.js';

const FIRST_YEAR = 2020;
const LAST_YEAR = 2080;

const everything = {
  version: moment.tz.dataVersion,
  zones: moment.tz.names().map(name => moment.tz.zone(name)),
  links: [],
  countries: [],
};
const data = moment.tz.filterLinkPack(everything, FIRST_YEAR, LAST_YEAR);

writeFileSync(
  new URL('../src/domain/timeZoneData.js', import.meta.url),
  `// Written by scripts/generateTimeZones.js: IANA zones, ${FIRST_YEAR} to ${LAST_YEAR}.
// prettier-ignore
export const TIME_ZONE_DATA = ${JSON.stringify(data).replaceAll('"', "'")};
`,
);
