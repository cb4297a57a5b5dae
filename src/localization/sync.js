export const syncText = {
  unreachable: "Can't reach server",
  signedOut: 'This device was signed out. Sign in again; nothing is lost.',
  adminOffline: "Can't reach server. This can only be changed while online.",
  notStored:
    "Not saved: this device's storage is full or failing. Free some space and try again.",
  changedTitle: 'Order updated on another device',
  changedBody: title => `${title} was changed on another device`,
  followOnTitle: 'Items moved to a new bill',
  followOnBody: title =>
    `${title} was settled on another device. Items added meanwhile are on a new bill.`,
};
