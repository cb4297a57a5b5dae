import {expect, test} from './support/fixtures.js';
import {seatGuests, tableTile} from './support/floor.js';
import {expectBalance, tender} from './support/payment.js';
import {printed, recordPrints} from './support/printing.js';
import {addItems, openCart} from './support/register.js';
import {settingEffect} from './support/settingEffect.js';
import {button, goTo} from './support/shell.js';
import {
  expectBills,
  moveItem,
  nextBill,
  payPart,
  splitEqually,
  splitItem,
} from './support/split.js';

async function orderAtTable(fixtures, items, {settings, ...device} = {}) {
  const outlet = await fixtures.createOutlet({settings});
  const page = await fixtures.openTill(outlet, device);
  await seatGuests(page, 'T1', 2);
  await addItems(page, ...items);
  if (device.size === 'phone') {
    await openCart(page);
  }
  return {outlet, page};
}

async function openSplit(fixtures, items, options) {
  const {page} = await orderAtTable(fixtures, items, options);
  await button(page, 'Split').click();
  return page;
}

async function splitThreeWaysAndPay(page) {
  await button(page, 'Split').click();
  await splitEqually(page, 3);
  await expectBills(page, '$3.34', '$3.33', '$3.33');
  await payPart(page, 1);
  await expectBalance(page, '$3.34');
  await tender(page, 'Card');
  for (const balance of ['$3.33', '$3.33']) {
    await nextBill(page);
    await expectBalance(page, balance);
    await tender(page, 'Card');
  }
}

async function billsOn(outlet) {
  const {records} = await outlet.call('GET', '/sync?since=0');
  return Object.fromEntries(
    records
      .filter(({kind}) => kind === 'order')
      .map(({data}) => [
        data.part ?? 'parent',
        `${data.status} ${data.totals.totalCents}`,
      ]),
  );
}

const ALL_PAID = {
  1: 'paid 334',
  2: 'paid 333',
  3: 'paid 333',
  parent: 'paid 1000',
};

test('an equal split gives the odd cent to the first bill, and closes with the last @acceptance @settling', async ({
  createOutlet,
  openTill,
}) => {
  const {outlet, page} = await orderAtTable({createOutlet, openTill}, [
    'Soup',
    'Soup',
  ]);
  await splitThreeWaysAndPay(page);
  await expect.poll(() => billsOn(outlet)).toEqual(ALL_PAID);
  await goTo(page, 'Floor');
  await expect(tableTile(page, 'T1')).toHaveAccessibleName(/Free/);
});

test('three equal bills are split and paid by card in 9 taps or fewer @settling', async ({
  createOutlet,
  openTill,
}) => {
  const {outlet, page} = await orderAtTable({createOutlet, openTill}, [
    'Soup',
    'Soup',
  ]);
  await page.evaluate(() => {
    window.taps = 0;
    window.addEventListener('pointerdown', () => (window.taps += 1), true);
  });
  await splitThreeWaysAndPay(page);
  await expect.poll(() => billsOn(outlet)).toEqual(ALL_PAID);
  expect(await page.evaluate(() => window.taps)).toBe(9);
});

test('the Register counts a paid part in what is paid so far @settling', async ({
  createOutlet,
  openTill,
}) => {
  const page = await openSplit({createOutlet, openTill}, ['Soup', 'Salad']);
  await splitEqually(page, 3);
  await payPart(page, 1);
  await tender(page, 'Card');
  await expect(button(page, 'Next bill')).toBeVisible();
  await goTo(page, 'Register');
  await expect(page.getByRole('main')).toContainText('Paid so far4.00');
});

for (const size of ['tablet', 'phone']) {
  test(`a finger drags an item to another bill on a ${size} @settling`, async ({
    createOutlet,
    openTill,
  }) => {
    const page = await openSplit({createOutlet, openTill}, ['Soup', 'Salad'], {
      size,
      hasTouch: true,
    });
    const from = await splitItem(page, '1× Salad').boundingBox();
    const to = await page.getByRole('heading', {name: 'Bill 2'}).boundingBox();
    const screen = await page.context().newCDPSession(page);
    const touch = (type, ...touchPoints) =>
      screen.send('Input.dispatchTouchEvent', {type, touchPoints});
    for (let step = 0; step <= 10; step += 1) {
      const along = axis =>
        20 + from[axis] + ((to[axis] - from[axis]) * step) / 10;
      await touch(step === 0 ? 'touchStart' : 'touchMove', {
        x: along('x'),
        y: along('y'),
      });
    }
    await touch('touchEnd');
    await expectBills(page, '$5.00', '$7.00');
  });
}

test('a mouse drags an item to a new bill @settling', async ({
  createOutlet,
  openTill,
}) => {
  const page = await openSplit({createOutlet, openTill}, ['Soup', 'Salad']);
  const {x, y} = await button(page, 'Add a bill').boundingBox();
  await splitItem(page, '1× Soup').hover();
  await page.mouse.down();
  await page.mouse.move(x + 20, y + 200, {steps: 10});
  await page.mouse.up();
  await expect(splitItem(page, '1× Soup', 3)).toHaveAttribute(
    'aria-pressed',
    'false',
  );
  await payPart(page, 3);
  await expectBalance(page, '$5.00');
});

/** A point just inside the far corner of the list that scrolls this element. */
function farEndOfList(element) {
  let list = element;
  while (!/auto|scroll/.test(getComputedStyle(list).overflow)) {
    list = list.parentElement;
  }
  const {right, bottom} = list.getBoundingClientRect();
  return [right - 2, bottom - 2];
}

const billHeading = (page, number) =>
  page.getByRole('heading', {name: `Bill ${number}`, exact: true});

for (const [size, list, bill] of [
  ['tablet', 'columns', billHeading],
  ['phone', 'bills', billHeading],
  [
    'phone',
    'move bar',
    (page, number) => button(page, `Move to bill ${number}`),
  ],
]) {
  test(`an item held at the end of a ${size}'s ${list} scrolls to a bill out of sight @settling`, async ({
    createOutlet,
    openTill,
  }) => {
    const page = await openSplit({createOutlet, openTill}, ['Soup', 'Salad'], {
      size,
    });
    for (let count = 2; count < 8; count += 1) {
      await button(page, 'Add a bill').click();
    }
    await splitItem(page, '1× Soup').hover({position: {x: 20, y: 20}});
    await page.mouse.down();
    await page.mouse.move(300, 300, {steps: 5});
    await expect(bill(page, 8)).not.toBeInViewport();

    await page.mouse.move(...(await bill(page, 2).evaluate(farEndOfList)));
    await expect(bill(page, 8)).toBeInViewport({ratio: 1});
    await bill(page, 8).hover();
    await page.mouse.up();
    await expect(splitItem(page, '1× Soup', 8)).toBeVisible();
  });
}

test('an item stays in hand however far the bills scroll under it @settling', async ({
  createOutlet,
  openTill,
}) => {
  const page = await openSplit({createOutlet, openTill}, ['Soup', 'Salad'], {
    viewport: {width: 900, height: 600},
  });
  for (let count = 2; count < 12; count += 1) {
    await button(page, 'Add a bill').click();
  }
  await expect(billHeading(page, 12)).toBeInViewport({ratio: 1});
  await moveItem(page, '1× Soup', {to: 'new'});
  await expect(billHeading(page, 13)).toBeInViewport({ratio: 1});
  await splitItem(page, '1× Soup', 13).hover();
  await page.mouse.down();
  await page.mouse.move(125, 300, {steps: 5});
  await expect(billHeading(page, 1)).toBeInViewport({ratio: 1});
  await billHeading(page, 2).hover();
  await page.mouse.up();
  await expect(splitItem(page, '1× Soup', 2)).toBeVisible();
});

test('a split by amount says what is wrong with an amount @settling', async ({
  createOutlet,
  openTill,
}) => {
  const page = await openSplit({createOutlet, openTill}, ['Steak']);
  await button(page, 'By amount').click();
  await page.getByLabel('Amount of bill 1').fill('40');
  await expect(page.getByRole('alert')).toContainText('Enter less than 31.80');
  await expect(button(page, 'Save split')).toBeDisabled();
  await page.getByLabel('Amount of bill 1').fill('12,5');
  await expectBills(page, '$12.50', '$19.30');
});

test('an undone split comes back as it was arranged, and leaving it frees the bill @settling', async ({
  createOutlet,
  openTill,
}) => {
  const page = await openSplit({createOutlet, openTill}, [
    'Soup',
    'Soup',
    'Salad',
  ]);
  await moveItem(page, '2× Soup', {to: 2, units: 1});
  await button(page, 'Save split').click();
  await button(page, 'Undo split').click();
  await moveItem(page, '1× Salad', {to: 2});
  await expectBills(page, '$5.00', '$12.00');
  await button(page, 'Order').click();
  await button(page, 'Leave').click();
  await goTo(page, 'Floor');
  await expect(tableTile(page, 'T1')).toHaveAccessibleName(
    /Occupied, \$17\.00/,
  );
});

test('Print all makes the split and prints a page for each bill @settling', async ({
  createOutlet,
  openTill,
}) => {
  const page = await openSplit({createOutlet, openTill}, ['Soup', 'Soup']);
  await recordPrints(page);
  await splitEqually(page, 3);
  await button(page, 'Print all').click();
  await expect
    .poll(() => printed(page))
    .toEqual(
      ['3.34', '3.33', '3.33'].map(total =>
        expect.arrayContaining([`Total $${total}`]),
      ),
    );
  await expect(button(page, 'Undo split')).toBeVisible();
});

settingEffect(
  'split.firstMode',
  [
    ['by item', 'By item'],
    ['equal', 'Equally'],
    ['by amount', 'By amount'],
  ],
  async (settings, fixtures) => {
    const page = await openSplit(fixtures, ['Soup'], {settings});
    return page
      .getByRole('group', {name: 'Way to split'})
      .getByRole('button', {pressed: true})
      .textContent();
  },
);
