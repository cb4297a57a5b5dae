import {readFile, writeFile} from 'node:fs/promises';
import {PNG} from 'pngjs';
import {expect, test} from './support/fixtures.js';
import {seatGuests} from './support/floor.js';
import {printOnListener} from './support/networkPrinter.js';
import {tender} from './support/payment.js';
import {previewRows, printed, recordPrints} from './support/printing.js';
import {addItems, sendToKitchen, startPayment} from './support/register.js';
import {findSetting} from './support/settings.js';
import {button, goTo, pick} from './support/shell.js';

const HOSTILE_NAME = '<b>Pie</b> \u001bp0';
const PRODUCTS = [
  {id: 'noodles', name: '牛肉面', priceCents: 850},
  {id: 'dessert', name: 'Crème brûlée', priceCents: 600},
  {id: 'hummus', name: 'حمص بالطحينة', priceCents: 400},
  {id: 'pie', name: HOSTILE_NAME, priceCents: 100},
];

async function payByCard(page) {
  await startPayment(page);
  await tender(page, 'Card');
  await expect(page.getByRole('figure')).toBeVisible();
}

async function sharedPicture(page) {
  const download = page.waitForEvent('download');
  await button(page, 'Share as image').click();
  expect((await download).suggestedFilename()).toBe('Receipt A-000001.png');
  return readFile(await (await download).path());
}

test('two tax rates are separate rows on the receipt @acceptance @ordering', async ({
  openOrder,
}) => {
  const page = await openOrder('Pasta', 'Wine');
  await payByCard(page);
  expect(await previewRows(page)).toEqual(
    expect.arrayContaining([
      'Food tax 6% 0.60',
      'Alcohol tax 8% 1.60',
      'Total $32.20',
    ]),
  );
});

test('names in any script are unchanged on the ticket, the preview and the receipt @ordering', async ({
  createOutlet,
  openTill,
}) => {
  const page = await openTill(
    await createOutlet({
      products: PRODUCTS,
      settings: {'printer.kitchen': 'kitchen'},
    }),
  );
  await recordPrints(page);
  await seatGuests(page, 'T1');
  await addItems(page, '牛肉面', '牛肉面', 'Crème brûlée');
  await sendToKitchen(page);
  await payByCard(page);
  const preview = await previewRows(page);
  expect(preview).toEqual(
    expect.arrayContaining([
      '2× 牛肉面 17.00',
      '1× Crème brûlée 6.00',
      'Total $23.00',
    ]),
  );

  await button(page, 'Print').click();
  await button(page, 'Print a copy').click();
  await expect
    .poll(() => printed(page))
    .toEqual([
      expect.arrayContaining(['2× 牛肉面', '1× Crème brûlée']),
      preview,
      expect.arrayContaining(['COPY']),
    ]);
  const pages = (await page.pdf({preferCSSPageSize: true}))
    .toString('latin1')
    .match(/MediaBox \[0 0 \d+/g);
  // One page, 80 mm wide, in points.
  expect(pages).toEqual([expect.stringMatching(/ 22[67]$/)]);
});

for (const [paper, dots] of [
  ['58 mm', 384],
  ['80 mm', 576],
]) {
  test(`the shared picture prints on a network printer with ${paper} paper @ordering`, async ({
    createOutlet,
    openTill,
  }, testInfo) => {
    const outlet = await createOutlet({
      products: PRODUCTS,
      outlet: {receiptFooter: '฿ ₫ ₱ ₩'},
      settings: {
        'receipt.qrText': 'https://example.com',
        'receipt.taxTable': true,
      },
    });
    const page = await openTill(outlet);
    await goTo(page, 'Settings');
    await findSetting(page, 'Paper width');
    await pick(page, 'Paper width', paper);
    await goTo(page, 'Floor');
    await seatGuests(page, 'T1');
    await addItems(page, 'Pasta', '牛肉面', 'Crème brûlée', 'حمص بالطحينة');
    await page.getByTestId('menu').getByText('<b>Pie</b>').click();
    await payByCard(page);
    await expect(page.getByRole('figure')).toContainText('<b>Pie</b>');

    const picture = await sharedPicture(page);
    const job = await printOnListener(picture, {dots});
    expect([PNG.sync.read(picture).width, job.width]).toEqual([dots, dots]);
    expect(
      job.commands.filter(name => ['text', 'drawer', 'cut'].includes(name)),
    ).toEqual(['cut']);
    const inked = job.dots.filter(Boolean).length / job.dots.length;
    expect(inked).toBeGreaterThan(0.05);
    expect(inked).toBeLessThan(0.3);

    const printout = {
      width: dots,
      height: job.dots.length / dots,
      data: Buffer.from(job.dots.map(dot => (dot ? 0 : 255))),
    };
    await writeFile(
      testInfo.outputPath('printout.png'),
      PNG.sync.write(printout, {
        colorType: 0,
        inputColorType: 0,
        inputHasAlpha: false,
      }),
    );
  });
}
