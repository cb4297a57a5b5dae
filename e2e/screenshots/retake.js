import {writeFile} from 'node:fs/promises';
import UPNG from 'upng-js';
import {expect, test} from '../support/fixtures.js';
import {TOURS} from '../support/tours/index.js';

const IMAGES = new URL('../../docs/images/', import.meta.url);
const COLOURS = 256;
const SIGHTS_OF_TOUR = {
  ordering: ['floor', 'register'],
  settling: ['split', 'payment'],
};

function withPalette(png) {
  const image = UPNG.decode(png);
  return Buffer.from(
    UPNG.encode(UPNG.toRGBA8(image), image.width, image.height, COLOURS),
  );
}

async function retake(page, name) {
  await expect(page.getByRole('alert')).toHaveCount(0);
  const png = withPalette(await page.screenshot());
  await writeFile(new URL(`${name}.png`, IMAGES), png);
}

for (const [tour, sights] of Object.entries(SIGHTS_OF_TOUR)) {
  test(`pictures of ${sights.join(' and ')}`, ({createOutlet, openTill}) =>
    TOURS[tour]({
      createOutlet,
      openTill,
      stop: (page, name) => sights.includes(name) && retake(page, name),
    }));
}
