import partition from 'lodash/partition.js';
import range from 'lodash/range.js';
import sumBy from 'lodash/sumBy.js';
import {balanceCents} from 'domain/orders/status';
import {dueBy} from 'domain/payments/cashRounding';
import {receiptOf} from 'domain/printing/receipts';
import {SETTINGS} from 'domain/settings/registry';
import {selectPrintContext} from 'store/printing/selectors';
import {promptAnswered, selectPrompt} from 'store/prompts/slice';
import {saveDeviceSetting, saveRecords} from 'store/records/sagas';
import {selectSettings} from 'store/records/selectors';
import {saveSetting} from 'store/settings/sagas';
import {tryPin} from 'store/staff/sagas';
import {openDevice, openOutlet} from './device.js';
import {PINS} from './menu.js';
import {createRandom} from './random.js';
import {randomSettings, SINCE_DELETED} from './randomSettings.js';

const COMBINATIONS = 200;
const PER_TEST = 20;
const CURRENCIES = ['USD', 'EUR', 'JPY', 'KWD', 'INR'];
const TAX_LETTERS = / [A-Z]+$/;
const ANSWERS = {manager: 'mia', confirm: true, text: 'Ann'};

/** Answers every question, as staff with a manager at hand would. */
function answerPrompts({store}) {
  store.subscribe(() => {
    const prompt = selectPrompt(store.getState());
    if (prompt) {
      queueMicrotask(() =>
        store.dispatch(promptAnswered(ANSWERS[prompt.kind])),
      );
    }
  });
}

async function setPassingRecords(till, {deleted}) {
  const record = {id: SINCE_DELETED, name: 'Passing', ratePct: 5, deleted};
  await till.run(saveRecords, 'tax', [record]);
  await till.run(saveRecords, 'category', [record]);
}

async function saveAll(till, settings) {
  const [shared, own] = partition(SETTINGS, {scope: 'outlet'});
  const records = shared.map(({key}) => ({id: key, value: settings[key]}));
  await setPassingRecords(till, {deleted: false});
  await till.run(saveRecords, 'setting', records);
  await setPassingRecords(till, {deleted: true});
  for (const {key} of own) {
    await till.run(saveDeviceSetting, key, settings[key]);
  }
  expect(till.select(selectSettings)).toEqual(settings);
}

async function takeOrder(till, orderId, settings, random) {
  const table = {tableId: 't1', guestCount: random.int(1, 12)};
  await till.make('order.open', {
    orderId,
    ...(settings['floor.enabled'] && table),
  });
  for (const item of [
    {productId: 'pasta', qty: random.int(1, 3)},
    {productId: 'wine'},
    {productId: 'burger', optionIds: ['cheese', 'egg']},
  ]) {
    await till.make('line.add', {orderId, ...item});
  }
  if (
    settings['kitchen.enabled'] &&
    settings['kitchen.beforePay'] === 'required first'
  ) {
    await till.make('kitchen.send', {orderId});
  }
  const [value] = settings['discount.presets'];
  if (settings['discount.onOrder'] && value) {
    await till.make('discount.set', {orderId, discount: {type: 'pct', value}});
  }
}

/** A part by card where the settings allow it, and the rest in cash with change. */
async function settle(till, orderId, settings) {
  const pay = (methodId, tenderedCents) =>
    till.make('payment.take', {
      orderId,
      paymentId: `${orderId}-${methodId}`,
      methodId,
      tenderedCents,
    });
  let order = await till.make('bill.beginSettling', {orderId});
  if (balanceCents(order) === 0) {
    return till.make('bill.close', {orderId});
  }
  const byCard = Math.floor(balanceCents(order) / 3);
  if (byCard > settings['pay.nonCashMinimum']) {
    order = await pay('card', byCard);
  }
  return pay('cash', dueBy({isCash: true}, order, balanceCents(order)) + 500);
}

/** Reads the printed amounts back, as a guest who checks the bill would. */
function expectReceiptToAddUp(till, order) {
  const context = till.select(selectPrintContext);
  const {rows} = receiptOf(order, context);
  const at = label => rows.findIndex(row => row.text === label);
  const [subtotal, total] = [at('Subtotal'), at('Total')];
  const sum = some =>
    sumBy(some, row => {
      const printed = row.lead
        ? row.amount.replace(TAX_LETTERS, '')
        : row.amount;
      return context.format.parseAmount(printed, {allowNegative: true}).value;
    });

  const printedSums = {
    items: sum(rows.filter(row => row.lead)),
    subtotal: sum([rows[subtotal]]),
    charges: sum(rows.slice(subtotal, total)),
    paid: sum(rows.filter(row => ['Cash', 'Card'].includes(row.text))),
  };
  const {subtotalCents, totalCents} = order.totals;
  expect(printedSums).toEqual({
    items: subtotalCents,
    subtotal: subtotalCents,
    charges: totalCents,
    paid: totalCents,
  });
  expect(rows[total].amount).toContain(context.format.amount(totalCents));
}

async function tryCombination(till, seed) {
  const random = createRandom(seed);
  const settings = randomSettings(random);
  const orderId = `seed${seed}`;
  await saveAll(till, settings);

  till.enter('carl');
  await takeOrder(till, orderId, settings, random);
  const order = await settle(till, orderId, settings);
  expectReceiptToAddUp(till, order);
  await till.synced();
  const {records} = await till.outlet.call('GET', `/bills/${orderId}`);
  expect(records[0].data).toMatchObject({status: 'paid', totals: order.totals});

  expect(await till.run(tryPin, 'mia', PINS.mia)).toEqual({ok: true});
  till.enter('mia');
  expect(await till.run(saveSetting, 'staff.pinLength', null)).toEqual({
    ok: true,
  });
}

test.each(range(0, COMBINATIONS, PER_TEST))(
  'under random settings from seed %d, a sale settles and the owner gets back in',
  async firstSeed => {
    const currency = CURRENCIES[(firstSeed / PER_TEST) % CURRENCIES.length];
    const records = {outlet: [{id: 'outlet', currency}]};
    const till = await openDevice(await openOutlet({records}));
    answerPrompts(till);
    for (const seed of range(firstSeed, firstSeed + PER_TEST)) {
      await tryCombination(till, seed).catch(cause => {
        throw new Error(`Seed ${seed}: ${cause.message}`, {cause});
      });
    }
    expect(till.seen.faults).toEqual([]);
  },
  120_000,
);
