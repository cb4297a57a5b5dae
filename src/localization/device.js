import {counted} from './common.js';

export const deviceText = {
  browser: system => (system ? `Browser on ${system}` : 'Browser'),
  notificationChannel: 'Order updates',
};

export const storageText = {
  warning: 'A browser can lose sales that it has not sent yet.',
  showHow: 'Keep them safe',
  title: 'Keep this browser’s sales safe',
  intro: 'A sale made offline is only in this browser until it is sent.',
  homeScreen: 'Add the till to the Home Screen',
  install:
    'Safari clears a site that goes unused for 7 days, and any browser may when space is short. Wait until the till says Synced. In Safari, tap Share, then Add to Home Screen; in Chrome, open the menu and choose Add to Home screen or Install. Always start the till from that icon, and sign in there if it asks.',
  installed: 'Done: this browser keeps the till’s sales.',
  address: 'Keep one address',
  keepAddress: address =>
    `Always open the till at ${address}. At any other address or port it starts empty, without the sales that are waiting here.`,
  fixAddress: address =>
    `Your router may give the server another address than ${address}, where the till would start empty, without the sales that are waiting here. Reserve this one for the server in the router’s settings (“DHCP reservation”).`,
};

const bills = count => counted(count, 'bill');

export const backlogText = {
  waitingNow: count => `${bills(count)} waiting`,
  notConnected: 'Not connected',
  mayHoldSales: 'Any sales made since then are still on it.',
  sent: (count, since, at) =>
    `Last had sales waiting from ${since}: ${bills(count)}, sent ${at}.`,
  unsent: (count, since) =>
    `Had ${bills(count)} waiting from ${since}, and has not sent them all.`,
};
