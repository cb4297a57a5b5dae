import {counted} from './common.js';

export const signInText = {
  existing: {
    title: 'Welcome',
    intro:
      'Sign this device in once, with the owner’s password or a manager’s code. After that, staff use their PINs.',
    submit: 'Sign in',
  },
  code: {
    offer: 'Join with a code',
    title: 'Join your outlet',
    intro: 'A manager finds the code under Manage › Devices › Add a device.',
    field: 'Code',
    submit: 'Join',
    back: 'Use the owner’s password',
  },
  new: {
    offer: 'Create an account',
    title: 'Open your till',
    intro:
      'One account holds your outlet’s menu, staff and bills, on all your devices.',
    submit: 'Create account',
    back: 'I already have an account',
    passwordHint: 'At least 8 characters.',
  },
  tagline: 'Take the order.\nSettle it any way.',
  promises: {
    tables: 'Every table and its bill at a glance',
    splits: 'Split by item, by seat or evenly',
    offline: 'Keeps selling when the network is down',
  },
  email: 'E-mail',
  password: 'Password',
  ownerEmail: 'Owner’s e-mail',
  ownerPassword: 'Owner’s password',
  server: 'Server address',
  serverHint: 'As the server prints it when it starts.',
  serverInvalid: 'Enter an address like 192.168.1.20:3000 or till.example.com.',
  waiting: n =>
    `${counted(n, 'change is', 'changes are')} waiting on this device. Sign in to the same account to send ${n === 1 ? 'it' : 'them'}.`,
};
