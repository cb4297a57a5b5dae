import {screen} from '@testing-library/react-native';
import {
  eventually,
  findButton,
  press,
  renderApp,
} from '../../../test/renderApp.js';

const SLOWEST_MS = 120_000;

test.each(['tablet', 'phone'])(
  'a table orders and pays by card and cash on a %s',
  async size => {
    const {outlet} = await renderApp({size});
    await press(/^T1, Free/);
    await press('2 guests');
    await press(/^Pasta/);
    await press(/^Wine/);
    await press('Pay $32.20');

    await press('2');
    await press('0');
    await press('Card');
    await eventually(() =>
      expect(screen.getByTestId('balance')).toHaveTextContent('$12.20'),
    );
    await findButton('Cash');
    await press('20.00');
    expect(screen.getByTestId('change')).toHaveTextContent('$7.80');
    await press('Cash');
    await press('Done');
    await findButton(/^T1, Free/);

    await eventually(async () => {
      const {records} = await outlet.call('GET', '/bills');
      expect(records.map(({data}) => data)).toMatchObject([
        {
          status: 'paid',
          payments: [
            {methodName: 'Card', amountCents: 2000},
            {methodName: 'Cash', amountCents: 1220, changeCents: 780},
          ],
        },
      ]);
    });
  },
  SLOWEST_MS,
);
