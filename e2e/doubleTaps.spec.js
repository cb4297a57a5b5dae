import difference from 'lodash/difference.js';
import {SIZES} from './support/browser.js';
import {crawl} from './support/doubleTaps/crawl.js';
import {SCENES} from './support/doubleTaps/scenes.js';
import {expect, test} from './support/fixtures.js';

const MOST_CRAWLS = 3;

for (const size of Object.keys(SIZES)) {
  for (const [name, {begin, screens, mustTap}] of Object.entries(SCENES)) {
    test(`no button of ${name} acts on a double tap's second half on a ${size}`, async ({
      createOutlet,
      openDevice,
      openTill,
      server,
    }) => {
      test.slow();
      const device = {size, hasTouch: true};
      let shortfall;
      // A dropdown that opens late can lose the crawl its way. A fault is never tried again.
      for (
        let tries = 0;
        tries < MOST_CRAWLS && shortfall?.length !== 0;
        tries += 1
      ) {
        const {faults, tapped, lost} = await crawl({
          begin: () =>
            begin({createOutlet, openDevice, openTill, server, device}),
          owns: screen => screens.test(screen),
        });
        expect(faults).toEqual([]);
        const names = tapped.map(key => key.split(' › ').at(-1));
        // A few show only after some mix of earlier taps, and are not found again.
        const tooMany = lost.length < tapped.length / 3 ? [] : lost;
        shortfall = [...difference(mustTap, names), ...tooMany];
      }
      expect(shortfall, 'buttons that were never tapped').toEqual([]);
    });
  }
}
