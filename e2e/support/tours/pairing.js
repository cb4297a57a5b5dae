import {enterPin, field} from '../admin.js';
import {joinWith, showCode} from '../pairing.js';
import {searchSettings} from '../settings.js';
import {button, goTo} from '../shell.js';
import {escape, peek} from './steps.js';

async function meetTheLimits(page, stop) {
  await goTo(page, 'Manage');
  await page.getByText('Manage is closed').waitFor();
  await stop(page, 'closed Manage');
  await peek(stop, 'owner sign-in', button(page, 'Sign in as the owner'));
  await goTo(page, 'Reports');
  await button(page, 'Yesterday').click();
  await page.getByText('only today’s report').waitFor();
  await stop(page, 'closed report');
  await goTo(page, 'Bills');
  await page.getByRole('textbox').fill('A-000001');
  await page.getByText('finds only bills').waitFor();
  await stop(page, 'bills of a paired device');
  await goTo(page, 'Settings');
  await searchSettings(page, 'text size tips');
  await stop(page, 'settings of a paired device');
}

export async function pairing({
  createOutlet,
  openTill,
  openDevice,
  device,
  stop,
}) {
  const outlet = await createOutlet();
  const owner = await openTill(outlet, device);
  const {code} = await showCode(owner);
  await stop(owner, 'pairing code');

  const page = await openDevice(device);
  await stop(page, 'ways in');
  await joinWith(page, 'AAAAA AAAAA');
  await page.getByText('This code is wrong').waitFor();
  await stop(page, 'code refused');
  await field(page, 'Code').fill(code);
  await button(page, 'Join').click();

  await owner.getByText('has joined').waitFor();
  await stop(owner, 'device joined');
  await escape(owner);
  await owner.getByText('Selling only').waitFor();
  await stop(owner, 'paired device in the list');

  const mia = outlet.records.staff.find(({id}) => id === 'mia');
  await button(page, mia.name).click();
  await peek(
    stop,
    'forgotten PIN when paired',
    button(page, 'Forgot your PIN?'),
  );
  await page.reload();
  await enterPin(page, mia);
  await meetTheLimits(page, stop);
}
