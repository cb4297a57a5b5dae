import {openDevice, openOutlet} from '../../../test/device.js';
import {createFakeServices} from '../../../test/fakeServices.js';
import {
  fillIn,
  findButton,
  press,
  see,
  startApp,
} from '../../../test/renderApp.js';
import {groupedCode} from 'domain/pairing';
import {makePairingCode} from 'store/admin/pairing';

test('the native app is led from a closed sign-up to a code, typed loosely', async () => {
  const outlet = await openOutlet({signUp: 'first'});
  const owner = await openDevice(outlet);
  const {code} = (await owner.run(makePairingCode)).data;
  startApp(createFakeServices({httpAdapter: outlet.server.httpAdapter}));

  await press('Create an account');
  await fillIn('Server address', '192.168.1.20:3000');
  await fillIn('E-mail', 'noor@example.com');
  await fillIn('Password', 'a long password');
  await press('Create account');
  await see(/takes no new accounts.*join with a code/);
  await findButton('Sign in');

  await press('Join with a code');
  await fillIn('Code', ` ${groupedCode(code).toLowerCase()} `);
  await press('Join');
  expect(await findButton('Mia')).toBeVisible();
});
