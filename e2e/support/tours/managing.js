import {bistro} from '../bistro.js';
import {showSection} from '../manage.js';
import {searchSettings} from '../settings.js';
import {button, goTo} from '../shell.js';
import {peek} from './steps.js';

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
  Password: 'Change password',
};

export async function managing({createOutlet, openTill, device, stop}) {
  const page = await openTill(await createOutlet(bistro()), device);
  await goTo(page, 'Manage');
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

  await goTo(page, 'Settings');
  for (const query of ['service charge', 'reasons', 'printer', 'zzzz', '']) {
    await searchSettings(page, query);
    await stop(page, `settings for "${query}"`);
  }

  await page.context().setOffline(true);
  await page.getByText('Offline – ').waitFor();
  for (const screen of ['Manage', 'Bills', 'Reports', 'Floor']) {
    await goTo(page, screen);
    await page.getByRole('heading', {name: screen, exact: true}).waitFor();
    await stop(page, `offline ${screen}`);
  }
}
