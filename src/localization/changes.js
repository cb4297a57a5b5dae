export const changeText = {
  wholeNumber: (min, max) => `Use a whole number from ${min} to ${max}`,
  tooLong: max => `Use at most ${max} characters`,
  badId: 'An id is made of letters, digits and . : ~ _ -',
  invalid: (path, message) => (path ? `${message} (${path})` : message),
  unreadable: why => `It arrived in a form that cannot be read: ${why}`,
  unknownType: 'This kind of change is not known here. Update the server.',
  unknownStaff: 'That staff member is not known here. Enter your PIN again.',
  failed: 'This change could not be applied. Check the bill and try again.',
  billMissing: 'That bill was not found. Pick it again from the Floor.',
  belowPaid: paid =>
    `The total can't go below the ${paid} already paid. Edit the payment first.`,
  needsManager: title => `${title}: a manager has to approve this.`,
  notAllowed: title => `${title}: this is turned off in Settings.`,
  needsText: label => `${label} is needed.`,
  locked: {
    paid: 'This bill is paid and locked. Start a new order.',
    voided: 'This bill was voided. Start a new order.',
    dropped: 'This order is no longer open. Start a new order.',
    split: 'This bill is split. Undo the split to change it.',
    reopened: 'A reopened bill keeps its items. Start a new order for more.',
  },
};
