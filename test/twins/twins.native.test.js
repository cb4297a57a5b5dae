import {readdirSync} from 'node:fs';
import path from 'node:path';
import DateTimePicker from '@react-native-community/datetimepicker';
import {act, fireEvent, screen} from '@testing-library/react-native';
import moment from 'moment';
import {BackHandler} from 'react-native';
import {SOURCE_DIR} from '../../aliases.cjs';
import {createServices} from '../../src/services/index.js';
import {eventually, findButton, renderApp} from '../renderApp.js';
import {SCREEN_CASES} from './screenCases.js';
import {SERVICE_CASES} from './serviceCases.js';

// Each half of these has tests of its own: two makers' packages, and an address bar or none.
const NOTHING_IN_COMMON = ['sentry', 'useLinkedCode'];

function createUser() {
  const backListeners = new Set();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, listener) => {
      backListeners.add(listener);
      return {remove: () => backListeners.delete(listener)};
    });
  const user = {
    async press(name) {
      const control = await findButton(name);
      fireEvent(control, 'touchStart');
      fireEvent.press(control);
    },
    async hold(name) {
      fireEvent(await findButton(name), 'longPress');
    },
    pressBackKey: () =>
      act(async () =>
        [...backListeners].reverse().some(listener => listener()),
      ),
    letMinutesPass(minutes) {
      const later = Date.now() + minutes * 60_000;
      jest.spyOn(Date, 'now').mockReturnValue(later);
    },
    async pickDay(label, day) {
      await user.press(new RegExp(`^${label}: `));
      fireEvent(
        screen.UNSAFE_getByType(DateTimePicker),
        'valueChange',
        {},
        moment(day).toDate(),
      );
    },
    seesDay: (label, day) =>
      user.seesButton(`${label}: ${moment(day).format('DD/MM/YYYY')}`),
    seesRole: (role, name, state) =>
      eventually(() => screen.getByRole(role, {name, ...state})),
    seesButton: (name, state) => user.seesRole('button', name, state),
    seesLabel: label => eventually(() => screen.getByLabelText(label)),
    missesButton: name =>
      expect(screen.queryByRole('button', {name})).toBeNull(),
    missesLabel: label => expect(screen.queryByLabelText(label)).toBeNull(),
  };
  return user;
}

test.each(SERVICE_CASES)('$title', async ({use, gives}) => {
  expect(await use(createServices())).toEqual(gives);
});

describe('on the screens', () => {
  afterEach(() => {
    screen.unmount();
    jest.restoreAllMocks();
  });

  test.each(SCREEN_CASES)('$title', async ({play}) => {
    const user = createUser();
    const {seen} = await renderApp();
    await findButton(/^T1, /);
    await play(user);
    expect(seen.faults).toEqual([]);
  });
});

test('every twin has a case', () => {
  const files = readdirSync(SOURCE_DIR, {recursive: true});
  const twins = files
    .filter(
      file =>
        file.endsWith('.web.js') && files.includes(file.replace('.web', '')),
    )
    .map(file => path.basename(file, '.web.js'));
  const covered = [...SCREEN_CASES, ...SERVICE_CASES].flatMap(
    each => each.twins,
  );
  expect(twins.sort()).toEqual([...covered, ...NOTHING_IN_COMMON].sort());
});
