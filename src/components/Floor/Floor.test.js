import {fireEvent, screen, within} from '@testing-library/react-native';
import {MINUTE_MS} from 'domain/calendar';
import {openDevice, openOutlet} from '../../../test/device.js';
import {
  eventually,
  findButton,
  press,
  pressAll,
  renderApp,
} from '../../../test/renderApp.js';
import {renderScreen} from '../../../test/renderScreen.js';
import {settingEffect} from '../../../test/settingEffect.js';
import Floor from './Floor';

const tile = label => findButton(new RegExp(`^${label}, `));
const hasButton = name => Boolean(screen.queryByRole('button', {name}));

async function seat(device, orderId, tableId) {
  await device.make('order.open', {orderId, tableId, guestCount: 3});
  await device.make('line.add', {orderId, productId: 'soup', qty: 3});
}

const pay = (device, orderId) =>
  device.make('payment.take', {orderId, paymentId: 'p', methodId: 'card'});

const renderFloor = async contents =>
  renderScreen(await openDevice(await openOutlet(contents)), <Floor />);

/** The Floor, with three guests who sat down at T1 half an hour ago. */
async function busyTable(settings) {
  const clock = {passed: 0, now: () => Date.now() + clock.passed};
  const device = await openDevice(await openOutlet({settings, clock}));
  await seat(device, 'o1', 't1');
  clock.passed = 30.5 * MINUTE_MS;
  await renderScreen(device, <Floor />);
  return tile('T1');
}

const onAndOff = [
  [true, true],
  [false, false],
];
const tileShows = text => async settings =>
  Boolean(within(await busyTable(settings)).queryByText(text));

describe('a table tile', () => {
  settingEffect('floor.showTotal', onAndOff, tileShows('$15.00'));
  settingEffect('floor.showMinutes', onAndOff, tileShows(/^3\d min$/));
  settingEffect('floor.showWaiter', onAndOff, tileShows('Mia'));
  settingEffect('floor.flagUnsent', onAndOff, tileShows('3 unsent'));
  settingEffect(
    'floor.lateMinutes',
    [
      [20, true],
      [90, false],
      [0, false],
    ],
    async settings => {
      await busyTable(settings);
      return hasButton(/^T1, .*open a long time/);
    },
  );
});

describe('seating guests', () => {
  const seated = () =>
    eventually(() => screen.getByText(/^\d+ guests · /).props.children);

  settingEffect(
    'floor.guestCount',
    [
      ['required', ['2 guests']],
      ['optional', ['2 guests', 'Skip']],
      ['never', ['Order actions']],
    ],
    async settings => {
      await renderApp({settings});
      await press(/^T1, Free/);
      await findButton(/^(2 guests|Order actions)$/);
      return ['2 guests', 'Skip', 'Order actions'].filter(hasButton);
    },
  );

  settingEffect(
    'floor.defaultGuests',
    [
      [2, '2 guests · 0 min'],
      [20, '20 guests · 0 min'],
    ],
    async settings => {
      await renderApp({
        settings: {...settings, 'floor.guestCount': 'optional'},
      });
      await press(/^T1, Free/);
      expect(
        await findButton(`${settings['floor.defaultGuests']} guests`),
      ).toBeSelected();
      await press('Skip');
      return seated();
    },
  );

  settingEffect('floor.warnOverSeats', onAndOff, async settings => {
    await renderApp({settings});
    await press(/^T1, Free/);
    await press('6 guests');
    await findButton(/^(Seat them|Order actions)$/);
    return hasButton('Seat them');
  });

  test('a large party is typed on a keypad', async () => {
    await renderApp({size: 'phone'});
    await pressAll(/^T1, Free/, 'More guests', '2', '5', 'Confirm');
    expect(await seated()).toBe('25 guests · 0 min');
  });
});

settingEffect(
  'floor.startArea',
  [
    ['all', ['T1', 'P1']],
    ['patio', ['P1']],
    ['deleted-area', ['T1', 'P1']],
  ],
  async settings => {
    const records = {
      area: [{id: 'patio', name: 'Patio', sort: 1}],
      table: [{id: 'p1', areaId: 'patio', label: 'P1', seats: 2}],
    };
    await renderFloor({settings, records});
    await tile('P1');
    return ['T1', 'P1'].filter(hasButton);
  },
);

settingEffect(
  'floor.tileSize',
  [
    ['small', 6],
    ['medium', 4],
    ['large', 3],
  ],
  async settings => {
    await renderFloor({settings});
    await tile('T1');
    const [firstRow] = screen.getAllByTestId('table-row');
    return within(firstRow).getAllByRole('button').length;
  },
);

describe('bills without a table', () => {
  const offered = async settings => {
    await renderFloor({settings});
    await tile('T1');
    return ['Takeaway', 'To go'].filter(hasButton);
  };
  settingEffect(
    'order.takeaway',
    [
      [true, ['Takeaway']],
      [false, []],
    ],
    offered,
  );
  settingEffect(
    'order.takeawayLabel',
    [
      ['Takeaway', ['Takeaway']],
      ['To go', ['To go']],
    ],
    offered,
  );

  test('a reopened bill is listed by its number, and leaves its table to the new guests', async () => {
    await renderApp({
      async prepare(device) {
        await seat(device, 'o1', 't1');
        await pay(device, 'o1');
        await seat(device, 'o2', 't1');
        await device.make('payment.edit', {
          orderId: 'o1',
          edits: [{paymentId: 'p', amountCents: 1000}],
          reason: 'Mistyped',
        });
      },
    });
    expect(await tile('T1')).toHaveAccessibleName(/Occupied, \$15\.00/);
    expect(await findButton('A-000001')).toHaveTextContent(
      /Balance due.*5\.00/,
    );
    await press('A-000001');
    expect(await findButton('Cash')).toBeOnTheScreen();
  });
});

test('a split table counts its bills, and asks which one once it has ordered more', async () => {
  await renderApp({
    async prepare(device) {
      await seat(device, 'o1', 't1');
      const {childOrderIds} = await device.make('split.make', {
        orderId: 'o1',
        plan: {mode: 'equal', count: 3},
      });
      await pay(device, childOrderIds[0]);
      await seat(device, 'o2', 't1');
    },
  });
  expect(await tile('T1')).toHaveAccessibleName(
    /Billing, \$25\.00.*2 of 3 bills left/,
  );
  fireEvent.press(await tile('T1'));
  await findButton(/2 of 3 bills left · \$10\.00/);
  await press(/3 items · \$15\.00/);
  expect(await findButton(/^Pay \$15\.00/)).toBeOnTheScreen();
});
