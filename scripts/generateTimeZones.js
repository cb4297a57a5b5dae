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
const {version, zones, links} = moment.tz.filterLinkPack(
  everything,
  FIRST_YEAR,
  LAST_YEAR,
);

const ownNames = zones.map(zone => zone.split('|')[0]);
const sameAs = new Map(links.map(link => link.split('|').reverse()));
const positions = Object.fromEntries(
  moment.tz
    .names()
    .map(name => [name, ownNames.indexOf(sameAs.get(name) ?? name)]),
);

const literal = value => JSON.stringify(value).replaceAll('"', "'");

writeFileSync(
  new URL('../src/domain/timeZoneData.js', import.meta.url),
  `// Written by scripts/generateTimeZones.js: IANA zones, ${FIRST_YEAR} to ${LAST_YEAR}.
export const ZONES_VERSION = ${literal(version)};
// prettier-ignore
export const PACKED_ZONES = ${literal(zones)};
// prettier-ignore
export const ZONE_POSITIONS = ${literal(positions)};
`,
);
