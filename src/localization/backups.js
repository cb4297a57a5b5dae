export const backupText = {
  title: 'Backups',
  last: (age, when) => `The server last backed itself up ${age}, on ${when}.`,
  first: 'The server makes its first backup in the next ten minutes.',
  notAutomatic:
    'This server does not back itself up. Ask whoever runs it how your data is kept safe.',
  failed:
    'The last try at a backup failed. Check that the server’s disk has room; its log names the cause.',
  advice:
    'Keep a copy somewhere else too. It holds this outlet’s menu, staff and every bill, and can be restored on any server.',
  download: 'Download my data',
  start: 'Download',
  started: 'The download is starting. Keep the file private.',
  unknown: 'Can’t show the backups',
};
