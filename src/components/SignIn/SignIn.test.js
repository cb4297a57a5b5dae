import {openOutlet} from '../../../test/device.js';
import {createFakeServices} from '../../../test/fakeServices.js';
import {
  fillIn,
  findButton,
  press,
  pressAll,
  see,
  startApp,
} from '../../../test/renderApp.js';

test('the native app asks for its server, then leads a new owner to the Register', async () => {
  const {server} = await openOutlet();
  const servers = new Set();
  const httpAdapter = config => {
    servers.add(config.baseURL);
    return server.httpAdapter(config);
  };
  startApp(createFakeServices({httpAdapter}));

  await press('Create an account');
  await fillIn('E-mail', 'noor@example.com');
  await fillIn('Password', 'a long password');
  await press('Create account');
  await see(/Enter an address like/);

  await fillIn('Server address', ' LocalHost:3000/ ');
  await press('Create account');
  await findButton('Next');
  await fillIn('Outlet name', 'Noor’s');
  await fillIn('Your name', 'Noor');
  await fillIn('Your PIN', '2468');
  await pressAll('Next', 'Skip', 'Finish');
  expect(await findButton('Add your first product')).toBeVisible();
  expect([...servers]).toEqual(['http://localhost:3000']);
});
