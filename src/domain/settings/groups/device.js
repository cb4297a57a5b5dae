import {
  choice,
  defineGroup,
  number,
  onDevice,
  onDeviceByManager,
  text,
  toggle,
} from '../define.js';

export const device = defineGroup('This device', [
  {
    key: 'device.name',
    label: 'Device name',
    help: 'How this device is named in bill details and in the list of devices.',
    words: `rename device, terminal name, till name, register name, station
      name, nickname, identify, terminal ID`,
    ...text('This device', {min: 1, max: 60}),
    setBy: 'sign-in',
    ...onDevice,
  },
  {
    key: 'device.textSize',
    label: 'Text size',
    help: 'Makes the text on every screen of this device larger.',
    words: `font size, bigger letters, zoom, too small, hard to read,
      eyesight, accessibility, magnify, display size, scale, cannot read the
      screen, large text, glasses`,
    ...choice('normal', ['normal', 'large', 'larger']),
    ...onDevice,
  },
  {
    key: 'device.cartSide',
    label: 'Cart side',
    help: 'The side of the Register on which a tablet shows the order.',
    words: `left-handed, right-handed, lefty, order panel position, swap
      sides, flip, mirror layout, move the cart`,
    ...choice('right', ['right', 'left']),
    ...onDevice,
  },
  {
    key: 'device.vibrate',
    label: 'Vibrate on errors',
    help: 'This device buzzes on a wrong PIN or a refused action.',
    words: `vibration, haptic feedback, buzz, shake, silent, mute, sound, beep`,
    ...toggle(true),
    ...onDevice,
  },
  {
    key: 'device.notifyChanges',
    label: 'Tell me when another device changes my order',
    help: 'Shows a notification when someone else changes an order of yours.',
    words: `notifications, alerts, push messages, order updated elsewhere,
      another tablet edited, colleague, sync popup`,
    ...toggle(true),
    ...onDevice,
  },
  {
    key: 'device.keepDays',
    label: 'Days of bills kept on this device',
    help: 'Older bills are fetched from the server, and unsent ones are always kept.',
    words: `offline history, local storage, cache, data retention, free up
      space, memory, disk, purge old orders, archive, storage full, how long
      bills are kept, offline mode`,
    ...number(7, {min: 1, max: 30, unit: 'days'}),
    ...onDeviceByManager,
  },
]);
