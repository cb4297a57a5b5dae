import {SCREEN_CASES} from '../test/twins/screenCases.js';
import {SERVICE_CASES} from '../test/twins/serviceCases.js';
import {expect, test} from './support/fixtures.js';
import {addServices} from './support/services.js';
import {button} from './support/shell.js';

function userAt(page) {
  const labelled = label => page.getByLabel(label, {exact: true});
  const user = {
    press: name => button(page, name).click(),
    hold: name => button(page, name).click({delay: 1500}),
    pressBackKey: () => page.keyboard.press('Escape'),
    async letMinutesPass(minutes) {
      const now = await page.evaluate(() => Date.now());
      await page.clock.setFixedTime(now + minutes * 60_000);
    },
    pickDay: (label, day) => labelled(label).fill(day),
    seesDay: (label, day) => expect(labelled(label)).toHaveValue(day),
    seesRole: (role, name, state) =>
      expect(page.getByRole(role, {name, exact: true, ...state})).toBeVisible(),
    seesButton: (name, {selected: pressed, disabled} = {}) =>
      user.seesRole('button', name, {pressed, disabled}),
    seesLabel: label => expect(labelled(label)).toBeVisible(),
    missesButton: name => expect(button(page, name)).toBeHidden(),
    missesLabel: label => expect(labelled(label)).toBeHidden(),
  };
  return user;
}

for (const {title, play} of SCREEN_CASES) {
  test(title, async ({createOutlet, openTill}) => {
    await play(userAt(await openTill(await createOutlet())));
  });
}

for (const {title, use, gives} of SERVICE_CASES) {
  test(title, async ({context, page}) => {
    await addServices(context);
    await page.goto('/health');
    const services = await page.evaluateHandle(() => window.services);
    expect(await services.evaluate(use)).toEqual(gives);
  });
}
