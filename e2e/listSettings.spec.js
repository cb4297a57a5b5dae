import {expect, test} from './support/fixtures.js';
import {findSetting} from './support/settings.js';
import {goTo} from './support/shell.js';

test('an entry that is typed and left joins its list, as other typed settings are saved @settings', async ({
  createOutlet,
  openTill,
}) => {
  const page = await openTill(await createOutlet());
  await goTo(page, 'Settings');
  const row = await findSetting(page, 'Void reasons');
  await row.getByRole('textbox').fill('Burnt');
  await goTo(page, 'Floor');
  await goTo(page, 'Settings');
  await findSetting(page, 'Void reasons');
  await expect(
    row.getByRole('button', {name: /^Remove .*Burnt/}),
  ).toBeVisible();
});
