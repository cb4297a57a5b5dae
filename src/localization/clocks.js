const bills = count => (count === 1 ? '1 bill' : `${count} bills`);

const CAUSES = {
  measured: device =>
    `The clock of ${device} was wrong, as it found when it reached the server.`,
  suspected: device =>
    `The clock of ${device} was found to be wrong, and may have been wrong already then.`,
  afterArrival: device =>
    `That was still to come when ${device} reached the server, so a clock was wrong.`,
  beforeOutlet: device =>
    `That is before this outlet was set up, so the clock of ${device} was wrong.`,
  beforeContact: device =>
    `That is before ${device} had last heard from the server, so its clock was wrong.`,
};

const iso = ms => new Date(ms).toISOString();

export const clockText = {
  entry: ({why, deviceName}, {count, from, to}, {dateTime}) => ({
    title: `${bills(count)} ${why === 'suspected' ? 'may have' : count === 1 ? 'has' : 'have'} a wrong date`,
    happened: `Dated ${[...new Set([from, to].map(at => dateTime(at)))].join(' to ')}. ${CAUSES[why](deviceName ? `“${deviceName}”` : 'a device')}`,
    advice: `Until you move ${count === 1 ? 'it' : 'them'}, reports and Bills go by that date.`,
  }),
  moveTitle: 'Move sales to their day',
  moveTo: days => `Move to ${days}`,
  days: (days, {day}) => days.map(each => day(each)).join(' – '),
  showFirst: 'Show the first bill',
  otherDay: 'Another day',
  chooseDay: 'Which day was it?',
  keep: 'Keep the date',
  confirmMove: (count, days) => ({
    title: `Move ${bills(count)} to ${days}?`,
    message: 'Payments and refunds move too. Amounts and receipt numbers stay.',
    action: 'Move',
  }),
  confirmKeep: {
    title: 'Keep the date?',
    message: 'These sales then stay where they are for good.',
    action: 'Keep it',
  },
  moved: (count, days) => `${bills(count)} moved to ${days}`,
  impossibleDate: 'A sale cannot move to a time that has not come.',
  notMisdated: 'That bill is not listed with a wrong date.',
  dispute: ({aheadMs, isOverruled}, now, {dateTime}) =>
    isOverruled
      ? `The server’s clock says ${dateTime(now + aheadMs)}. Sales go by the devices’ clocks until you correct it.`
      : `The server’s clock says ${dateTime(now)}, and dates the sales. Most devices say ${dateTime(now - aheadMs)}.`,
  dismiss: 'Hide the clock warning',
  logged: (now, {aheadMs, isOverruled}) =>
    `This computer's clock says ${iso(now)}, which is ${Math.round(Math.abs(aheadMs) / 60_000)} minutes ${aheadMs > 0 ? 'ahead of' : 'behind'} most devices of an outlet. Its sales go by ${isOverruled ? 'the devices' : 'this computer'}. Correct the clock that is wrong.`,
};
