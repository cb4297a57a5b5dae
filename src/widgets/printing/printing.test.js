import {screen} from '@testing-library/react-native';
import {
  eventually,
  press,
  pressAll,
  renderApp,
  see,
} from '../../../test/renderApp.js';
import {orderSoup} from '../../../test/sales.js';
import {settingEffect} from '../../../test/settingEffect.js';
import {selectFailedTicketCount} from 'store/printing/selectors';

test('a ticket that failed stays in sight, and can be read out, until it is dismissed', async () => {
  await renderApp({
    settings: {'printer.kitchen': 'kitchen'},
    async prepare(device) {
      device.services.printer.isReachable = false;
      await orderSoup(device, 'o', 't1');
      await device.make('kitchen.send', {orderId: 'o'});
      await device.until(selectFailedTicketCount);
    },
  });
  const warning = /Printer not reachable. 1 ticket did not reach the kitchen/;
  await see(warning);
  await press('Show');
  await see('Soup');
  await press('Dismiss');
  await eventually(() =>
    expect(screen.queryByText(warning, {hidden: true})).toBeNull(),
  );
});

settingEffect(
  'printer.receipt',
  [
    ['10.0.0.7:9100', '10.0.0.7:9100'],
    ['', 'Printer not reachable'],
  ],
  async settings => {
    const {services, seen} = await renderApp({settings});
    await pressAll(
      'Takeaway',
      /^Soup/,
      /^Pay/,
      'Card',
      'Print',
      'Share as image',
    );
    await eventually(() =>
      expect(seen.shared).toMatchObject([{name: 'Receipt A-000001.png'}]),
    );
    return eventually(
      () =>
        services.printer.printed[0]?.address ??
        screen.getByText(/^Printer not/).props.children.split('.')[0],
    );
  },
);
