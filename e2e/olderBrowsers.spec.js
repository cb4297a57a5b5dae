import {enterPin, signIn} from './support/admin.js';
import {expect, test} from './support/fixtures.js';
import {seatGuests} from './support/floor.js';
import {billsOnServer, settle} from './support/payment.js';
import {addItems, startPayment} from './support/register.js';

/** Takes away what Safari 15.4 or Chrome 99 lacks, of all that a page might use unasked. */
function forgetNewerFeatures() {
  const iterators = Object.getPrototypeOf(Object.getPrototypeOf([].values()));
  const newer = [
    [window, 'requestIdleCallback cancelIdleCallback scheduler Iterator'],
    [window, 'OffscreenCanvas CompressionStream DecompressionStream'],
    [AbortSignal, 'timeout any'],
    [AbortSignal.prototype, 'throwIfAborted'],
    [Array, 'fromAsync'],
    [Array.prototype, 'toSorted toReversed toSpliced with'],
    [Element.prototype, 'checkVisibility'],
    [HTMLInputElement.prototype, 'showPicker'],
    [iterators, 'map filter some every find flatMap forEach reduce toArray'],
    [Map, 'groupBy'],
    [Object, 'groupBy'],
    [Promise, 'withResolvers try'],
    [Set.prototype, 'union intersection difference isSubsetOf'],
    [String.prototype, 'isWellFormed toWellFormed'],
    [URL, 'canParse parse'],
  ];
  for (const [owner, names] of newer) {
    names.split(' ').forEach(name => delete owner[name]);
  }
}

test('a browser with only what the oldest ones have takes a sale, in its first tab alone', async ({
  createOutlet,
  context,
  page,
}) => {
  const outlet = await createOutlet();
  await context.addInitScript(forgetNewerFeatures);
  await page.goto('/');
  await signIn(page, outlet);
  await enterPin(page, outlet.records.staff[0]);
  await seatGuests(page, 'T1');
  await addItems(page, 'Soup');
  await startPayment(page);
  await settle(page, ['Card']);
  expect(await billsOnServer(outlet, 1)).toMatchObject([
    {totals: {totalCents: 500}},
  ]);
  await expect(page.getByText('too old')).toBeHidden();

  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('another tab')).toBeVisible();
});

test('an older browser is told so', async ({page}) => {
  await page.route('/', async route => {
    const response = await route.fetch();
    const body = (await response.text()).replace('revert-layer', 'unheard-of');
    await route.fulfill({response, body});
  });
  await page.goto('/');
  await expect(page.getByText('This browser is too old')).toBeVisible();
  await expect(page.locator('#root')).toBeHidden();
});
