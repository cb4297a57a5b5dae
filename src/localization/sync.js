import {itemList} from './attention.js';

export const syncText = {
  unreachable: "Can't reach server",
  signedOut: 'This device was signed out. Sign in again; nothing is lost.',
  adminOffline: "Can't reach server. This can only be changed while online.",
  unanswered:
    'The server did not answer, so this may or may not be saved. It is safe to try again.',
  savedOnServerOnly:
    "Saved, but it cannot show here: this device's storage is full or failing. Free some space.",
  notStored:
    "Not saved: this device's storage is full or failing. Free some space and try again.",
  changedTitle: 'Order updated on another device',
  changedBody: title => `${title} was changed on another device`,
  /** The entries of "Needs attention" that all staff hear of at once. */
  urgent: {
    followOn: bill => ({
      title: 'Items moved to a new bill',
      body: `${bill} was settled on another device. Items added meanwhile are on a new bill.`,
    }),
    dishChanged: (bill, {items}) => ({
      title: 'Tell the kitchen',
      body: `${bill}: the kitchen has not heard of ${itemList(items)}.`,
    }),
    crossed: (bill, entry) =>
      entry.what === 'items' && {
        title: 'Ask the guests',
        body: `${bill}: ${entry.name} was taken off twice. Ask the guests.`,
      },
    surplus: (bill, {items}) => ({
      title: 'Tell the kitchen',
      body: `${bill}: the kitchen was asked for ${itemList(items)} too many.`,
    }),
  },
};
