import {screen} from '@testing-library/react-native';
import {eventually, press, renderApp} from '../../../test/renderApp';
import {sellSoup} from '../../../test/sales';

test('on the native code path, the day’s report shows and is shared as CSV', async () => {
  const {seen} = await renderApp({prepare: device => sellSoup(device, 'bill')});
  await press('Reports');
  await press('Export CSV');
  expect(screen.getByText('Sales by product')).toBeTruthy();
  await eventually(() => expect(seen.shared[0].text).toMatch('"Soup",1,5.00'));
});
