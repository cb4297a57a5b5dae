export const serverText = {
  failed: 'The server could not do that. Try again.',
  notFound: 'There is nothing at this address.',
  notJson: 'Send the body as JSON, with Content-Type: application/json.',
  invalid: (field, problem) => (field ? `${field}: ${problem}` : problem),
  missing: 'This is required.',
  expected: what => (what ? `Expected ${what}.` : 'This is not valid.'),
  tooLarge: kilobytes =>
    `The request is larger than ${kilobytes} kB. Send less at a time.`,
  tooIntricate: ({levels, containers}) =>
    `A request can hold ${containers} lists and objects, nested ${levels} deep. Send less at a time.`,
  tooMany: most => `Send at most ${most} at a time.`,
  tooOften: seconds => `Too many attempts. Try again in ${seconds} seconds.`,

  cannotStore: 'The database cannot store a sale now. Check it and its disk.',
  linkEnded: 'This link no longer works. Ask for a new one in Manage.',
  copyUnderWay: 'Another download is being made. Try again in a minute.',

  signedOut: 'This device is signed out. Sign in again.',
  signUpClosed:
    'This server takes no new accounts. Sign in with the owner’s password, or join with a code from a manager.',
  emailInvalid: 'Enter an e-mail address, like name@example.com.',
  emailTaken: 'This e-mail already has an account. Sign in instead.',
  emailUnknown: 'No account has this e-mail.',
  passwordMissing: 'Enter your password.',
  passwordShort: least => `Use at least ${least} characters.`,
  textLong: most => `Use at most ${most} characters.`,
  signInWrong: 'Wrong e-mail or password. Check both and try again.',
  passwordWrong: 'Wrong password. Try again.',
  deviceUnnamed: 'Unnamed device',
  deviceUnknown: 'This outlet has no such device.',

  copied:
    'The server has taken copies of records since the restore. Send copies too.',
  pieceUnknown: 'This server did not seal that piece of the trail.',
  restored: 'The server was restored from a backup. Sync again.',
  lacksId: 'Every change and every record needs a valid id.',
  managersOnly: 'Only a manager can change this.',
  settingUnknown: 'The outlet has no such setting.',
  billUnknown: 'This outlet has no such bill.',
};
