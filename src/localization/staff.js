import {counted} from './common.js';

export const staffText = {
  title: 'Who is serving?',
  staff: 'Staff',
  roles: {manager: 'Manager', cashier: 'Cashier'},
  chooseName: 'Tap your name, then enter your PIN.',
  chooseManager: 'Which manager is approving?',
  enterPin: name => `${name}, enter your PIN`,
  digitsEntered: (entered, of) => `${entered} of ${of} digits entered`,
  wrongPin: left => `Wrong PIN. ${counted(left, 'try', 'tries')} left.`,
  locked: 'Too many wrong PINs. Wait, or ask a manager to unlock you.',
  lockedFor: time => `Locked for ${time}`,
  signOut: 'Sign this device out',

  forgot: 'Forgot your PIN?',
  forgotIntro: name => `The owner’s password sets a new PIN for ${name}.`,
  newPin: 'New PIN',
  setPin: 'Set the PIN',
};
