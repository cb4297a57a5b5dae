import {Modal} from 'react-native';
import {fireEvent, screen, within} from '@testing-library/react-native';
import {PINS} from '../../../../test/menu.js';
import {
  eventually,
  findButton,
  press,
  pressAll,
  renderApp,
} from '../../../../test/renderApp.js';

async function openActions({settings, staffId = 'mia'}) {
  await renderApp({
    settings,
    staffId,
    async prepare(device) {
      device.enter(staffId);
      await device.make('order.open', {orderId: 'o', tableId: 't1'});
      await device.make('line.add', {orderId: 'o', productId: 'pasta'});
    },
  });
  await press(/^T1, /);
  await press('Order actions');
}

async function expectOnFloor(name) {
  await eventually(() => expect(screen.queryByText('Void bill')).toBeNull());
  await press('Floor');
  expect(await findButton(name)).toBeOnTheScreen();
}

test.each([
  [['Change guests', '5 guests'], /^T1, .*5 guests/],
  [['Hand over to another waiter', 'Carl'], /^T1, .*Carl/],
  [['Move to another table', /^T3, /], /^T3, Occupied, \$11\.60/],
  [['Change to Takeaway', 'Go ahead'], 'Takeaway A1'],
  [['Remove service charge'], /^T1, Occupied, \$10\.60/],
])('%s shows on the Floor', async (taps, outcome) => {
  await openActions({settings: {'service.pct': 10}});
  await pressAll(...taps);
  await expectOnFloor(outcome);
});

test('a tax exemption is refused until it has a reference', async () => {
  await openActions({settings: {'tax.allowExempt': true}});
  await press('Make tax exempt');
  await press('Confirm');
  expect(screen.getByText('Fill this in to go on.')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText(/reference/i), 'EMB-12');
  await press('Confirm');
  await expectOnFloor(/^T1, Occupied, \$10\.00/);
});

test("a cashier voids a bill with a manager's PIN and a reason", async () => {
  await openActions({
    staffId: 'carl',
    settings: {'void.reasons': ['Walked out']},
  });
  await press('Void bill');
  await press('Mia');
  const prompt = within(screen.UNSAFE_getAllByType(Modal).at(-1));
  for (const name of PINS.mia) {
    fireEvent.press(prompt.getByRole('button', {name}));
  }
  await press('Walked out');
  await expectOnFloor(/^T1, Free/);
});
