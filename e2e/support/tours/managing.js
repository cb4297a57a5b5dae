import {fillIn} from '../admin.js';
import {bistro} from '../bistro.js';
import {recordRow, showSection} from '../manage.js';
import {searchSettings} from '../settings.js';
import {button, goTo, sheet} from '../shell.js';
import {escape, peek} from './steps.js';

const FORM_OF_SECTION = {
  Products: 'Add product',
  Categories: 'Add category',
  Modifiers: 'Add modifier group',
  Taxes: 'Add tax',
  Tables: 'Add table',
  Areas: 'Add area',
  Staff: 'Add staff member',
  'Payment methods': 'Add payment method',
  Outlet: 'Edit outlet',
  Backups: 'Download my data',
  Password: 'Change password',
};

async function editTheMenu(page, stop) {
  await button(page, 'Arrange').click();
  await stop(page, 'arranging');
  await button(page, 'Arrange').click();
  await recordRow(page, 'Products', 'Burger').click();
  await peek(stop, 'picking several', button(page, /^Modifier groups: /));
  await peek(stop, 'deleting', button(page, 'Delete'));
  await fillIn(page, {Name: '', Price: 'abc'});
  await button(page, 'Save').click();
  await page.getByText('Enter a name.').waitFor();
  await stop(page, 'form refused');
  await button(page, 'Close').click();
  await button(page, 'Discard').click();
}

async function openEachSection(page, stop) {
  for (const [section, form] of Object.entries(FORM_OF_SECTION)) {
    await showSection(page, section);
    await stop(page, section);
    await peek(stop, form, button(page, form));
  }
  await showSection(page, 'Tables');
  await peek(stop, 'numbered tables', button(page, /^Add tables/));
  await showSection(page, 'Devices');
  await page.getByText('This device').first().waitFor();
  await stop(page, 'Devices');
  await peek(stop, 'signing out', button(page, /^Sign out /));
}

async function loseTheServer(page, stop) {
  await page.route('**/reports?*', () => {});
  await goTo(page, 'Reports');
  await button(page, 'Yesterday').waitFor();
  await stop(page, 'loading');
  await page.unrouteAll();

  await goTo(page, 'Manage');
  await recordRow(page, 'Products', 'Burger').click();
  await page.context().setOffline(true);
  await button(page, 'Save').click();
  await sheet(page).getByRole('alert').waitFor();
  await stop(page, 'failed save');
  await escape(page);
  await showSection(page, 'Devices');
  await button(page, 'Try again').waitFor();
  await stop(page, 'failed Devices');

  for (const screen of ['Settings', 'Manage', 'Bills', 'Floor', 'Reports']) {
    await goTo(page, screen);
    await page.getByRole('heading', {name: screen, exact: true}).waitFor();
    await stop(page, `offline ${screen}`);
  }
  await button(page, 'Yesterday').click();
  await button(page, 'Try again').waitFor();
  await stop(page, 'failed Reports');
}

export async function managing({createOutlet, openTill, device, stop}) {
  const page = await openTill(await createOutlet(bistro()), device);
  await goTo(page, 'Manage');
  await editTheMenu(page, stop);
  await openEachSection(page, stop);

  await goTo(page, 'Settings');
  for (const query of ['service charge', 'reasons', 'printer', 'zzzz', '']) {
    await searchSettings(page, query);
    await stop(page, `settings for "${query}"`);
  }
  await loseTheServer(page, stop);
}
