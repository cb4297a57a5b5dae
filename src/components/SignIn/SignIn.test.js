import {fireEvent, screen} from '@testing-library/react-native';
import {openOutlet} from '../../../test/device.js';
import {createFakeServices} from '../../../test/fakeServices.js';
import {
  eventually,
  findButton,
  press,
  startApp,
} from '../../../test/renderApp.js';

const type = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

test('the native app asks for its server, then leads a new owner to the Register', async () => {
  const {server} = await openOutlet();
  const servers = new Set();
  const httpAdapter = config => {
    servers.add(config.baseURL);
    return server.httpAdapter(config);
  };
  // Sagas and the server update the app between the steps, outside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  startApp(createFakeServices({httpAdapter}));

  await press('Create an account');
  type('E-mail', 'noor@example.com');
  type('Password', 'a long password');
  await press('Create account');
  await eventually(() => screen.getByText(/Enter an address like/));

  type('Server address', ' LocalHost:3000/ ');
  await press('Create account');
  await findButton('Next');
  type('Outlet name', 'Noor’s');
  type('Your name', 'Noor');
  type('Your PIN', '2468');
  for (const name of ['Next', 'Skip', 'Finish']) {
    await press(name);
  }
  expect(await findButton('Add your first product')).toBeVisible();
  expect([...servers]).toEqual(['http://localhost:3000']);
});
