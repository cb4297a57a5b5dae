import {
  choice,
  defineGroup,
  number,
  onDevice,
  text,
  textList,
  toggle,
} from '../define.js';

export const ordering = defineGroup('Taking orders', [
  {
    key: 'order.takeaway',
    label: 'Offer takeaway',
    help: 'Shows the Takeaway button on the Floor, for orders with no table.',
    words: `takeaway, takeaway orders, takeaway button, dine-in only, order
      without a table, quick sale, walk-in, collection, delivery, dining
      options, order types`,
    ...toggle(true),
    needs: ['floor.enabled'],
  },
  {
    key: 'order.takeawayLabel',
    label: 'Name for takeaway',
    help: 'The word used for takeaway on screens, tickets and receipts.',
    words: `rename takeaway, call it to go instead, takeaway label, wording,
      say, tapau, order type name`,
    ...text('Takeaway', {min: 1, max: 20}),
  },
  {
    key: 'order.guestName',
    label: 'Ask a name for takeaway',
    help: 'Asks for the guest’s name on a takeaway order and prints it on the ticket.',
    words: `customer name, name on the cup, name on order, tab name, call out
      names, prompt for name, who the order is for, ask customer's name`,
    ...choice('never', ['never', 'optional', 'required']),
  },
  {
    key: 'order.callNumbers',
    label: 'Give takeaway orders a call number',
    help: 'Each takeaway order gets a short number for the day, on its ticket and receipt.',
    words: `order number, queue number, token, pickup number, collection
      number, ticket number, buzzer, pager, daily sequence, customer
      number, customer's ticket number, number to call out`,
    ...toggle(true),
  },
  {
    key: 'order.combineLines',
    label: 'Combine identical items',
    help: 'Tapping a product again raises its quantity instead of adding a line.',
    words: `merge duplicates, consolidate, group same items in the cart, stack
      items, separate lines, each on its own line, increase quantity, 2x`,
    ...toggle(true),
  },
  {
    key: 'order.lineOrder',
    label: 'Order of items in the cart',
    help: 'How the items of an order are sorted and headed on the Register.',
    words: `sort the cart, newest on top, latest item first, last added at the
      bottom, group cart by category or seat or course, line sequence`,
    ...choice('as added', [
      'as added',
      'newest first',
      'by category',
      'by seat',
      'by course',
    ]),
  },
  {
    key: 'order.seats',
    label: 'Order by seat',
    help: 'Notes which seat each item is for, so that a bill can be split by seat.',
    words: `seat numbers, seat positions, pivot points, assign items to
      guests, who ordered what, per person ordering, split by seat, chair,
      seats`,
    ...toggle(false),
  },
  {
    key: 'order.courses',
    label: 'Use courses',
    help: 'Lets staff put items in courses, hold them and fire each in turn.',
    words: `coursing, hold, fire, starters before mains, appetizers first,
      entrees later, mains away, call away, meal pacing, stagger, delay, fine
      dining`,
    ...toggle(false),
  },
  {
    key: 'order.courseNames',
    label: 'Course names',
    help: 'Your courses, in the order in which they are served.',
    words: `rename courses, add a course, course list, appetizer, starter,
      entree, main, dessert, pudding, first and second course`,
    ...textList(['Starter', 'Main', 'Dessert'], {min: 1, max: 6}),
    needs: ['order.courses'],
  },
  {
    key: 'order.lineNotes',
    label: 'Allow typed notes on items',
    help: 'Lets staff type their own note on an item, as well as tap a quick note.',
    words: `special requests, special instructions, comments, remarks, free
      text, kitchen note, message to the chef, memo, open modifier, write a
      note, item notes, notes`,
    ...toggle(true),
  },
  {
    key: 'order.quickNotes',
    label: 'Quick notes',
    help: 'The notes that staff can put on an item with one tap.',
    words: `preset notes, predefined comments, canned messages, saved notes,
      common requests, cooking instructions, allergy, allergen, dietary,
      gluten free, no onions, no ice, spicy`,
    ...textList(['No ice', 'Sauce on the side', 'Allergy'], {max: 20}),
  },
  {
    key: 'order.confirmQtyAbove',
    label: 'Confirm quantities above',
    help: 'Asks before taking a typed quantity larger than this.',
    words: `large quantity warning, quantity limit, maximum quantity, too many
      items by accident, fat finger, mistyped quantity, bulk order, typed 100
      by mistake, wrong quantity, typo`,
    ...number(20, {min: 0, max: 999, zeroMeans: 'never'}),
  },
  {
    key: 'order.openItems',
    label: 'Allow off-menu items',
    help: 'Adds a tile for selling something with a typed name and price.',
    words: `open item, open food, open price, custom item, custom amount,
      miscellaneous, misc, not on the menu, one-off, daily special, ad hoc,
      manual item, unlisted, corkage, not in the system, type a price, free
      price`,
    ...toggle(false),
  },
  {
    key: 'order.priceOverride',
    label: "Changing an item's price",
    help: 'Who may sell an item at another price than the menu’s.',
    words: `price override, edit price at the till, adjust price, manual
      price, market price, variable price, reprice, price permission, price
      control, stop staff changing prices`,
    ...choice('manager', ['nobody', 'manager', 'anyone']),
  },
  {
    key: 'order.repeatRound',
    label: 'Offer "Same again"',
    help: 'One tap adds the last round that was sent once more.',
    words: `repeat round, reorder, another round of drinks, repeat last order,
      duplicate order, refill, one more, order again, same drinks`,
    ...toggle(true),
    needs: ['kitchen.enabled'],
  },
  {
    key: 'order.afterSend',
    label: 'After sending to the kitchen',
    help: 'The screen that this device shows once an order has been sent.',
    words: `return to floor plan after sending, back to tables, log out after
      sending, send and stay, send and exit, close order screen, next screen`,
    ...choice('stay', ['stay', 'floor', 'lock']),
    ...onDevice,
    needs: ['kitchen.enabled'],
  },
]);
