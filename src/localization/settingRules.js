export const settingRuleText = {
  unknownKey: key =>
    `There is no setting called “${key}”. Check its spelling against the list of settings.`,
  toggle: 'Choose on or off (true or false).',
  choice: options => `Choose one of: ${options.join(' / ')}.`,
  timeZone: 'Choose a time zone from the list, such as Europe/London.',
  sign: 'Enter a symbol or letters, such as $ or kr. This would read as part of the amount.',
  record: 'Choose one from the list.',
  number: (min, max) => `Enter a whole number from ${min} to ${max}.`,
  percent: min =>
    `Enter a percentage from ${min} to 100, with at most 2 decimals.`,
  money: (min, max) => `Enter an amount from ${min} to ${max}.`,
  text: (min, max) =>
    min > 0
      ? `Enter ${min} to ${max} characters.`
      : `Enter at most ${max} characters.`,
  controlCharacters: 'Remove the characters that cannot be printed.',
  time: 'Enter a time from 00:00 to 23:59, such as 04:00 or 4 am.',
  address:
    'Enter a host, or a host and a port from 1 to 65535, such as 192.168.1.50 or 192.168.1.50:9100.',
  list: (min, max) =>
    min > 0
      ? `This list takes ${min} to ${max} entries.`
      : `This list takes at most ${max} entries.`,
  repeated: 'That is already in the list.',
};
