export const pairingText = {
  codeMalformed: length =>
    `A code has ${length} letters and digits. Check it against the one that the manager sees.`,
  codeWrong: minutes =>
    `This code is wrong, used or more than ${minutes} minutes old. Check it, or ask for a new one.`,
  deviceTaken:
    'The outlet already has this device. Sign it out under Manage › Devices, or use the owner’s password.',
  ownerOnly:
    'This device joined with a code, so it can only sell. For this, sign it in with the owner’s password.',

  add: 'Add a device',
  addIntro: 'It will take orders and payments, but cannot open Manage.',
  howToJoin: address =>
    `Scan this with its camera. Or open ${address} on it, tap “Join with a code” and type:`,
  unreachable:
    'Only this computer can reach the server. Start it with HOST=0.0.0.0 to let other devices in.',
  validFor: minutes => `The code works once, within ${minutes} minutes.`,
  expired: 'This code has run out',
  joined: device => `${device} has joined`,
  newCode: 'Make a new code',
  notMade: 'No code could be made',
  mark: 'Selling only: joined with a code',

  closed: {
    manage: {
      title: 'Manage is closed on this device',
      message:
        'It joined with a code, so it can sell but not change the menu, staff or devices. Use a device that the owner signed in, or sign this one in.',
    },
    reports: {
      title: 'This device shows only today’s report',
      message:
        'It joined with a code. For other days, use a device that the owner signed in, or sign this one in.',
    },
    settings:
      'This device joined with a code, so it can change only its own settings.',
    bills: days =>
      `This device joined with a code, so it finds only bills of today and the ${days} days before.`,
    forgottenPin:
      'This device joined with a code, so it cannot set a PIN. Do that on a device that the owner signed in, or sign this one in first.',
  },
  lift: {
    title: 'Sign in as the owner',
    short: 'Sign in',
    intro:
      'This device keeps its letter and any unsent sales. It then has the owner’s access until it is signed out.',
    done: 'This device now has the owner’s access',
  },
};
