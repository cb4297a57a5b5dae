import {addNotch, underTheBars} from './support/covering.js';
import {expect, test} from './support/fixtures.js';
import {TOURS} from './support/tours/index.js';

for (const [name, tour] of Object.entries(TOURS)) {
  test(`nothing of the ${name} tour lies under a phone's status bar or home bar @accessibility`, async ({
    createOutlet,
    openDevice,
    openTill,
  }) => {
    test.slow();
    const notched = new Set();
    async function stop(page, sight) {
      if (!notched.has(page)) {
        notched.add(page);
        await addNotch(page);
      }
      await expect
        .configure({soft: true})
        .poll(() => underTheBars(page), {message: sight, timeout: 5000})
        .toEqual([]);
    }
    const device = {size: 'phone'};
    await tour({createOutlet, openDevice, openTill, device, stop});
  });
}
