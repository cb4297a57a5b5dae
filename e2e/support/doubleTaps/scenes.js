import {randomUUID} from 'node:crypto';
import {changesOf} from '../../../server/testing/sales.js';
import {createTill} from '../../../test/till.js';
import {fillIn, signUp} from '../admin.js';
import {openTable} from '../floor.js';
import {sendTo} from '../outlet.js';
import {tender} from '../payment.js';
import {addItems, sendToKitchen, startPayment} from '../register.js';
import {button, goTo} from '../shell.js';
import {showOrder} from '../tours/steps.js';

// All that adds buttons, but one reason for each question: a void ends the crawl's outlet.
const SETTINGS = {
  'order.courses': true,
  'order.openItems': true,
  'order.seats': true,
  'tip.enabled': true,
  'void.reasons': ['Entered by mistake'],
};

/** Two open tables, and two takeaways that were each paid on two tills. */
async function serveSome({records, token}, server) {
  const [till, other] = ['X', 'Y'].map(letter =>
    Object.assign(createTill({letter, staffId: 'mia', records}), {
      now: Date.now(),
    }),
  );
  const order = (on, orderId, tableId, ...productIds) => {
    on.make('order.open', {orderId, tableId, guestCount: tableId ? 2 : 1});
    for (const productId of productIds) {
      on.make('line.add', {orderId, productId, lineId: orderId + productId});
    }
  };
  const pay = (on, orderId) =>
    on.make('payment.take', {
      orderId,
      paymentId: randomUUID(),
      methodId: 'card',
    });
  const send = (on, act) =>
    sendTo(server.url)({
      method: 'POST',
      url: '/sync',
      token,
      body: {changes: changesOf(on, act)},
    });
  await send(till, () => {
    order(till, 'one', 't1', 'steak', 'pasta');
    till.make('kitchen.send', {orderId: 'one'});
    till.make('line.add', {orderId: 'one', productId: 'soup', qty: 2});
    order(till, 'two', 't2', 'salad');
  });
  for (const id of ['first', 'second']) {
    await send(till, () => {
      order(till, id, null, 'soup');
      till.make('kitchen.send', {orderId: id});
      pay(till, id);
    });
    order(other, id, null, 'soup');
    other.make('kitchen.send', {orderId: id});
    await send(other, () => pay(other, id));
  }
}

const inService =
  (reach, settings) =>
  async ({createOutlet, openTill, server, device}) => {
    const outlet = await createOutlet({settings: {...SETTINGS, ...settings}});
    await serveSome(outlet, server);
    const page = await openTill(outlet, device);
    await reach(page);
    return page;
  };

async function atScreen(page, name) {
  await goTo(page, name);
  await page
    .getByRole('heading', {name: new RegExp(`${name}$`, 'i')})
    .first()
    .waitFor();
}

async function atSetUp({openDevice, device}) {
  const page = await openDevice(device);
  const email = `${randomUUID()}@example.com`;
  await signUp(page, {email, password: 'a long password'});
  await fillIn(page, {
    'Outlet name': 'Corner Kitchen',
    'Your name': 'Mia',
    'Your PIN': '1234',
  });
  return page;
}

async function withFailedTicket(page) {
  await page.evaluate(() => {
    window.print = () => {
      throw new Error('Out of paper');
    };
  });
  await openTable(page, 'T1');
  await sendToKitchen(page);
  await atScreen(page, 'Reports');
  await button(page, 'Show').waitFor();
}

async function withHeldCourses(page) {
  await openTable(page, 'T1');
  for (const course of ['Starter', 'Main', 'Dessert']) {
    await button(page, course).click();
    await addItems(page, 'Salad');
  }
  await sendToKitchen(page);
  await addItems(page, 'Wine');
}

const atTable = next => async page => {
  await openTable(page, 'T1');
  await next(page);
};

/**
 * Where a crawl begins. It keeps to the `screens` whose titles match, and `mustTap` names a
 * few buttons that show it went all the way.
 */
export const SCENES = {
  'Sign-in and set-up': {
    begin: atSetUp,
    screens: /^(Welcome|Open your till|Your outlet|.*receipt|Tax and tables)$/i,
    mustTap: ['Next', 'Finish', 'Sign in'],
  },
  'the Floor and Staff PIN': {
    begin: inService(page => button(page, 'Move').waitFor()),
    screens: /^(Floor|Who is serving\?)$/,
    mustTap: ['T# Occupied', '# guests', 'Takeaway', 'Backspace'],
  },
  'the Register': {
    begin: inService(withHeldCourses),
    screens: /^T#$/,
    mustTap: ['Confirm', 'Fire Main', 'Dish'],
  },
  Split: {
    begin: inService(
      atTable(async page => {
        await showOrder(page);
        await button(page, 'Split').click();
        await button(page, 'By amount').waitFor();
      }),
    ),
    screens: /^Split/,
    mustTap: ['Save split', 'Undo split'],
  },
  Payment: {
    begin: inService(
      atTable(async page => {
        await startPayment(page);
        await button(page, 'Add tip').waitFor();
      }),
    ),
    screens: /^Pay$/,
    mustTap: ['Cash', 'Card', 'Digit'],
  },
  Receipt: {
    begin: inService(
      atTable(async page => {
        await startPayment(page);
        await tender(page, 'Card');
        await button(page, 'Done').waitFor();
      }),
    ),
    screens: /^Receipt$/,
    mustTap: ['Done'],
  },
  Bills: {
    begin: inService(page => atScreen(page, 'Bills')),
    screens: /^Bills$/,
    mustTap: ['Refund', 'Void bill'],
  },
  'Reports and the print queue': {
    begin: inService(withFailedTicket, {'printer.kitchen': 'kitchen'}),
    screens: /^Reports$/,
    mustTap: ['Yesterday', 'Print again'],
  },
  Attention: {
    begin: inService(page => atScreen(page, 'Attention')),
    screens: /^Needs attention$/,
    mustTap: ['Handed back'],
  },
  Manage: {
    begin: inService(page => atScreen(page, 'Manage')),
    screens: /^Manage$/,
    mustTap: ['Save', 'Delete', 'Add tax'],
  },
  Settings: {
    begin: inService(page => atScreen(page, 'Settings')),
    screens: /^Settings$/,
    mustTap: ['Remove No ice'],
  },
};
