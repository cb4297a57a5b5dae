import {categoryList, choice, defineGroup, number, toggle} from '../define.js';

export const kitchen = defineGroup('Kitchen', [
  {
    key: 'kitchen.enabled',
    label: 'Send orders to the kitchen',
    help: 'Shows the Send button, which makes a kitchen ticket of the new items.',
    words: `kitchen tickets, kitchen printing, KOT, send button, fire orders,
      no kitchen, back of house, order printing, prep tickets, KDS`,
    ...toggle(true),
  },
  {
    key: 'kitchen.beforePay',
    label: 'Kitchen send before pay',
    help: 'What paying or splitting a bill does with items that have not been sent yet.',
    words: `must send before paying, send automatically on payment, pay first
      then cook, fire when paid, prepay, unsent items at checkout, block
      payment until sent, pay without sending`,
    ...choice('send on payment', [
      'send on payment',
      'required first',
      'not needed',
    ]),
    needs: ['kitchen.enabled'],
  },
  {
    key: 'kitchen.onLeave',
    label: 'Unsent items when leaving an order',
    help: 'What happens to unsent items when staff go to the Floor or another table.',
    words: `auto send, automatically fire on exit, forgot to send, remind to
      send, unsent warning, switching tables, going back, orders never reach
      the kitchen`,
    ...choice('keep', ['keep', 'ask', 'send']),
    needs: ['kitchen.enabled'],
  },
  {
    key: 'kitchen.copies',
    label: 'Kitchen ticket copies',
    help: 'How many times each kitchen ticket is printed.',
    words: `duplicate ticket, print twice, two tickets, second copy, extra
      copy for expo, runner, pass, double printing`,
    ...number(1, {min: 1, max: 3}),
    needs: ['kitchen.enabled'],
  },
  {
    key: 'kitchen.ticketPerItem',
    label: 'One ticket per item',
    help: 'Each item is printed on a ticket of its own.',
    words: `single item tickets, separate tickets, individual chits, cup
      labels, stickers, each dish or drink, split kitchen ticket`,
    ...toggle(false),
    needs: ['kitchen.enabled'],
    preview: 'ticket',
  },
  {
    key: 'kitchen.groupByCategory',
    label: 'Group tickets by category',
    help: 'A ticket lists its items under category headings.',
    words: `sort kitchen ticket, organise ticket, headings, sections, keep
      similar dishes together, category names on ticket`,
    ...toggle(false),
    needs: ['kitchen.enabled'],
    preview: 'ticket',
  },
  {
    key: 'kitchen.voidTickets',
    label: 'Tell the kitchen about voids',
    help: 'Prints a ticket when a sent item is voided, so that nobody cooks it.',
    words: `void ticket, cancellation slip, print cancelled items, notify the
      chef, stop cooking, removed items`,
    ...toggle(true),
    needs: ['kitchen.enabled'],
  },
  {
    key: 'kitchen.moveTickets',
    label: 'Tell the kitchen about table moves',
    help: 'Prints a ticket when sent items go to another table or seat.',
    words: `transfer ticket, table change slip, notify the chef of a new
      table, guests moved, food goes to the wrong table`,
    ...toggle(true),
    needs: ['kitchen.enabled'],
  },
  {
    key: 'kitchen.largeText',
    label: 'Large text on kitchen tickets',
    help: 'Prints items at double height, to be read from across the kitchen.',
    words: `kitchen font size, bigger print, bold, double height, hard to
      read, too small for the cooks, ticket letters`,
    ...toggle(true),
    needs: ['kitchen.enabled'],
    preview: 'ticket',
  },
  {
    key: 'kitchen.showPrices',
    label: 'Prices on kitchen tickets',
    help: 'Prints each item’s price on the kitchen ticket.',
    words: `amounts on ticket, hide prices from the kitchen, cost on order
      slip`,
    ...toggle(false),
    needs: ['kitchen.enabled'],
    preview: 'ticket',
  },
  {
    key: 'kitchen.showWaiter',
    label: 'Waiter on kitchen tickets',
    help: 'Prints who took the order at the top of the kitchen ticket.',
    words: `waiter name on ticket, staff name for the kitchen, who sent the
      order, who rang it in`,
    ...toggle(true),
    needs: ['kitchen.enabled'],
    preview: 'ticket',
  },
  {
    key: 'kitchen.barCategories',
    label: 'Categories that go to the bar',
    help: 'Items in these categories get their own ticket, on the bar printer if there is one.',
    words: `route drinks, printer routing, prep station, production centre,
      printer groups, beverages, cocktails, beer, wine, coffee, barista,
      separate food and drinks, drinks print in the kitchen, send drinks to
      the bar, bar tickets, which printer`,
    ...categoryList(),
    needs: ['kitchen.enabled'],
  },
  {
    key: 'kitchen.skipCategories',
    label: 'Categories that need no ticket',
    help: 'Items in these categories are marked as sent, but never printed.',
    words: `exclude from kitchen, do not print certain items, skip the
      kitchen, no preparation, ready made, bottled drinks, cans, retail,
      merchandise, grab and go, stop drinks printing in the kitchen, soft
      drinks, water, snacks`,
    ...categoryList(),
    needs: ['kitchen.enabled'],
  },
]);
