import {accessibilityFaults} from './support/accessibility.js';
import {SIZES} from './support/browser.js';
import {expect, test} from './support/fixtures.js';
import {TOURS} from './support/tours/index.js';

async function stop(page, name) {
  expect.soft(await accessibilityFaults(page), name).toEqual([]);
}

for (const size of Object.keys(SIZES)) {
  for (const [name, tour] of Object.entries(TOURS)) {
    test(`every sight of the ${name} tour is accessible on a ${size} @accessibility`, async ({
      createOutlet,
      openDevice,
      openTill,
    }) => {
      test.slow();
      await tour({createOutlet, openDevice, openTill, device: {size}, stop});
    });
  }
}
