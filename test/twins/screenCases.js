/*
 * What both halves of each twin on the screens must do. twins.native.test.js plays these on the
 * phone's code, and e2e/twins.spec.js in a browser. Each gives `play` a `user` at the Floor.
 */
import {GROUPS} from '../../src/domain/settings/registry.js';
import {settingsText} from '../../src/localization/settings.js';

const seatTwo = async user => {
  await user.press(/^T1, /);
  await user.press('2 guests');
};

const SOUP = /^Soup/;

export const SCREEN_CASES = [
  {
    twins: ['Box', 'PlainText'],
    title: 'a title is a heading, and the rail has its name',
    async play(user) {
      await user.seesRole('heading', 'Floor');
      await user.seesLabel('Screens');
    },
  },
  {
    twins: ['Scroller'],
    title: 'a scroller has its name, and its last control can be pressed',
    async play(user) {
      await user.press('Settings');
      await user.seesLabel(settingsText.groups);
      await user.press(GROUPS.at(-1).name);
      await user.seesRole('heading', GROUPS.at(-1).name);
    },
  },
  {
    twins: ['Touchable'],
    title: 'a control says when it is chosen or disabled, and can be held',
    async play(user) {
      await seatTwo(user);
      await user.seesButton('Split', {disabled: true});
      await user.press(SOUP);
      await user.seesButton('Split', {disabled: false});
      await user.press('Drinks');
      await user.seesButton('Drinks', {selected: true});
      await user.hold(/^Wine/);
      await user.seesRole('heading', /sold out/);
    },
  },
  {
    twins: ['useHardwareKeys'],
    title: 'the key that goes back leads from Payment to the order',
    async play(user) {
      await seatTwo(user);
      await user.press(SOUP);
      await user.press('Pay $5.00');
      await user.seesButton('Card');
      await user.pressBackKey();
      await user.seesButton('Pay $5.00');
    },
  },
  {
    twins: ['Drawer'],
    title: 'a kept screen is out of reach once left, and comes back as it was',
    async play(user) {
      await user.press('Settings');
      await user.seesRole('heading', 'Settings');
      await user.missesButton(/^T1, /);
      await user.press('Floor');
      await user.seesButton(/^T1, Free/);
      await user.missesLabel('Search settings');
    },
  },
  {
    twins: ['Stage'],
    title: 'no key leads back past the PIN',
    async play(user) {
      await user.press('Lock the till (Mia)');
      await user.seesButton('Carl');
      await user.pressBackKey();
      await user.seesButton('Carl');
      await user.missesLabel('Screens');
    },
  },
  {
    twins: ['ActivityWatcher'],
    title: 'each touch puts off the idle lock',
    async play(user) {
      for (const screen of ['Register', 'Settings', 'Floor']) {
        await user.letMinutesPass(4);
        await user.press(screen);
      }
      await user.seesButton(/^T1, Free/);
      await user.letMinutesPass(6);
      await user.seesButton('Carl');
    },
  },
  {
    twins: ['DayField'],
    title: 'a last day before the first takes the first with it',
    async play(user) {
      await user.press('Bills');
      await user.press('Other dates');
      await user.pickDay('To', '2020-03-03');
      await user.seesDay('From', '2020-03-03');
    },
  },
];
