import {fillIn} from './admin.js';
import {showSection} from './manage.js';
import {button, goTo, sheet} from './shell.js';

/** Leaves the sheet open, and returns the `{code, link}` that it shows. */
export async function showCode(page) {
  await goTo(page, 'Manage');
  await showSection(page, 'Devices');
  await button(page, 'Add a device').click();
  return {
    code: await sheet(page)
      .getByText(/^\w{5} \w{5}$/)
      .textContent(),
    link: await sheet(page)
      .getByRole('img', {name: /#join=/})
      .getAttribute('aria-label'),
  };
}

export async function joinWith(page, code) {
  await button(page, 'Join with a code').click();
  await fillIn(page, {Code: code});
  await button(page, 'Join').click();
}

export async function signInAsOwner(page, {email, password}) {
  await button(page, 'Sign in as the owner').click();
  await fillIn(page, {'Owner’s e-mail': email, 'Owner’s password': password});
  await button(sheet(page), 'Sign in').click();
}
