import {randomUUID} from 'node:crypto';
import {fillIn} from '../admin.js';
import {productTile} from '../register.js';
import {button, goTo} from '../shell.js';
import {peek} from './steps.js';

async function signUp(page, stop) {
  await button(page, 'Sign in').click();
  await stop(page, 'sign-in refused');
  await button(page, 'Create an account').click();
  await fillIn(page, {
    'E-mail': `${randomUUID()}@example.com`,
    Password: 'a long password',
  });
  await stop(page, 'sign-up');
  await button(page, 'Create account').click();
}

async function setUp(page, stop) {
  await fillIn(page, {
    'Outlet name': 'Corner Kitchen',
    'Your name': 'Mia',
    'Your PIN': '1234',
  });
  await stop(page, 'setup of the outlet');
  await peek(stop, 'currencies', button(page, /^Currency: /));
  await button(page, 'Next').click();
  await stop(page, 'setup of the receipt');
  await button(page, 'Skip').click();
  await stop(page, 'setup of tax and tables');
  await button(page, 'Finish').click();
}

export async function firstRun({openDevice, device, stop}) {
  const page = await openDevice(device);
  await signUp(page, stop);
  await setUp(page, stop);
  await button(page, 'Add your first product').waitFor();
  await stop(page, 'empty Register');
  for (const [screen, words] of [
    ['Floor', 'Free'],
    ['Bills', 'No bills here'],
    ['Reports', 'No bills in this period'],
    ['Manage', 'No products yet'],
  ]) {
    await goTo(page, screen);
    await page.getByText(words).waitFor();
    await stop(page, `empty ${screen}`);
  }
  await goTo(page, 'Register');
  await button(page, 'Try a sample menu').click();
  await productTile(page, 'Espresso').waitFor();
  await stop(page, 'sample menu');
}
