import {screen} from '@testing-library/react-native';
import {selectRecord} from 'store/records/selectors';
import {pickProduct} from 'store/register/menuSagas';
import {openDevice, openOutlet} from '../../../../test/device.js';
import {renderScreen} from '../../../../test/renderScreen.js';
import Register from '../Register';

test.each([
  [[10], true],
  [[], false],
])(
  'with typed discounts off and the quick ones %j, Discount is offered: %s',
  async (presets, isOffered) => {
    const settings = {'discount.custom': false, 'discount.presets': presets};
    const device = await openDevice(await openOutlet({settings}));
    await device.run(
      pickProduct,
      device.select(selectRecord, 'product', 'soup'),
    );
    await renderScreen(device, <Register />);
    expect(screen.queryByRole('button', {name: 'Discount'}) !== null).toBe(
      isOffered,
    );
  },
);
