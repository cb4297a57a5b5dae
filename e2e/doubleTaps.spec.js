import {SIZES} from './support/browser.js';
import {crawl} from './support/doubleTaps/crawl.js';
import {SCENES} from './support/doubleTaps/scenes.js';
import {expect, test} from './support/fixtures.js';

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
      const {faults, tapped, lost} = await crawl({
        begin: () =>
          begin({createOutlet, openDevice, openTill, server, device}),
        owns: screen => screens.test(screen),
      });
      expect(faults).toEqual([]);
      expect(tapped.map(key => key.split(' › ').at(-1))).toEqual(
        expect.arrayContaining(mustTap),
      );
      // A few show only after some mix of earlier taps, and are not found again.
      expect(lost.length, lost.join('\n')).toBeLessThan(tapped.length / 3);
    });
  }
}
