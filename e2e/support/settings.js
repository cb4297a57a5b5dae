import {field} from './admin.js';

export const settingRow = (page, label) =>
  page.getByRole('group', {name: label, exact: true});

export const searchSettings = (page, query) =>
  field(page, 'Search settings').fill(query);

export const openSettingsGroup = (page, name) =>
  page
    .getByRole('navigation', {name: 'Groups of settings'})
    .getByRole('button', {name})
    .click();

/** Finds a setting on the Settings screen, and returns its row. */
export async function findSetting(page, label) {
  await searchSettings(page, label);
  return settingRow(page, label);
}

export async function typeSetting(row, text) {
  await row.getByRole('textbox').fill(text);
  await row.getByRole('textbox').press('Enter');
}
