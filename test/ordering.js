import {BILL, tillWith} from './bills.js';

function stateOf(line) {
  if (line.voided || line.sentToKitchen) {
    return line.voided ? 'voided' : 'sent';
  }
  return line.isHeld ? 'held' : 'new';
}

/** An order's lines as a waiter reads them: "2 Soup sent". */
export const cartOf = order =>
  order.lines.map(line => `${line.qty} ${line.name} ${stateOf(line)}`);

export const totalOf = order => order.totals.totalCents;

/** What a till has told the kitchen: "sent: 2 Soup, 1 Tea". */
export const ticketsOf = till =>
  till.events
    .filter(({type}) => type.startsWith('kitchen.'))
    .map(({type, lines}) => {
      const items = lines.map(line => `${line.qty} ${line.name}`).join(', ');
      return `${type.replace('kitchen.', '')}: ${items}`;
    });

export const change = (till, type, payload, options) =>
  till.make(type, {...BILL, ...payload}, options);

export const add = (till, productId, more) =>
  change(till, 'line.add', {productId, ...more});

export const send = (till, more) => change(till, 'kitchen.send', more);

/** As `tillWith`, with the items sent to the kitchen. */
export function tillWithSent(items, options) {
  const till = tillWith(items, options);
  send(till);
  return till;
}
