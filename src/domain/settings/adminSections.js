import {settingsText} from '../../localization/settings.js';

/** `place` is a section of Manage, or one of its fields as 'section.field'. */
const link = (place, label, help, words) => ({
  key: `manage.${place}`,
  section: place.split('.')[0],
  group: settingsText.inManage,
  label,
  help,
  words,
});

/** The forms of Manage, which owners look for among the settings too. */
export const ADMIN_SECTIONS = [
  link(
    'products',
    'Products',
    'Add, edit and delete what you sell.',
    `menu, edit the menu, add an item, new dish, new drink, put on the menu,
    take off the menu, delete a product, rename a product, import the menu,
    item library, catalogue, sample menu, pizza, burger, sandwich, cake, salad`,
  ),
  link(
    'products.price',
    'Product prices',
    'What each product costs.',
    `prices, change a price, price list, raise prices, lower a price, new price,
    wrong price, price increase, too cheap, too expensive, cost of a dish`,
  ),
  link(
    'products.available',
    'A product’s stock and availability',
    'Mark a product as sold out or available, or type how many there are.',
    'mark sold out, available again, stock count, enter stock, delivery arrived',
  ),
  link(
    'categories',
    'Categories',
    'Name and arrange the parts of your menu.',
    `add a category, rename category, order of categories, menu groups, menu
    sections, menu pages, departments`,
  ),
  link(
    'modifiers',
    'Modifier groups',
    'The sizes, extras and other options of products, and what each costs.',
    `modifiers, options, extras, add a topping, sizes, small medium large,
    sides, sauces, dressings, flavours, milk options, oat milk, extra shot,
    rare or well done, doneness, modifier sets, required choice`,
  ),
  link(
    'taxes',
    'Tax rates',
    'Add taxes, and set their names, their rates and whether prices include them.',
    `taxes, add a tax, change the tax rate, tax percent, second tax, tax went
    up, alcohol tax, tax included in prices, delete a tax`,
  ),
  link(
    'tables',
    'Tables and their seats',
    'Add, name, arrange and delete tables.',
    `tables, add a table, more tables, rename tables, delete a table, table
    layout, edit the floor plan, table numbers, number of seats, seats on a
    table, chairs, booth`,
  ),
  link(
    'areas',
    'Areas',
    'The rooms or parts of the restaurant that tables stand in.',
    `add an area, rooms, sections, zones, add a terrace, patio, garden,
    outdoor, outside, upstairs`,
  ),
  link(
    'staff',
    'Staff',
    'Who works here, and who of them is a manager.',
    `add an employee, new waiter, new cashier, remove staff, hire, dismiss,
    staff left, make someone a manager, promote, demote, roles, team`,
  ),
  link(
    'staff.pin',
    'Staff PINs',
    'Give someone a new PIN, or unlock them after too many wrong ones.',
    'change PIN, reset PIN, forgot PIN, new PIN, unlock staff, locked out',
  ),
  link(
    'methods',
    'Payment methods',
    'The ways in which guests can pay.',
    `payment types, tender types, add a payment method, accept, gift card,
    voucher, bank transfer, wallet, mobile pay, PayPal, Venmo, Alipay, Pix,
    cheque, on account`,
  ),
  link(
    'outlet',
    'Outlet name',
    'The name of your business, as receipts print it.',
    `business name, restaurant name, shop name, café name, company name, rename
    the restaurant, outlet details`,
  ),
  link(
    'outlet.currency',
    'Currency',
    'The money that you sell in.',
    'change currency, switch to euros, dollars, pounds',
  ),
  link(
    'outlet.receiptHeader',
    'Receipt header',
    'Your own text at the top of every receipt and bill.',
    `address, street, phone number, telephone, contact details, email address,
    address on receipt, print on the bill, slogan, top of the receipt`,
  ),
  link(
    'outlet.receiptFooter',
    'Receipt footer',
    'Your own text at the bottom of every receipt and bill.',
    `thank you message, message on receipt, custom text, greeting, note to
    guests, print on the bill, bottom of the receipt, end of the receipt, wifi
    password, wifi, toilet door code, opening hours, website, social media,
    Instagram, terms, policy, small print, legal notice, advert`,
  ),
  link(
    'devices',
    'Devices',
    'Add a device with a code, see which are signed in, and sign one out.',
    `device list, lost tablet, stolen phone, stole, remove a device, add a
    device, sign out a device, second till, pair a phone, pairing code, join`,
  ),
  link(
    'backups',
    'Backups',
    'See when the server last backed up, and download your data.',
    `backup, back up, download my data, export everything, keep a copy, lose
    my data, restore, move to another server`,
  ),
  link(
    'password',
    'Owner’s password',
    'Change the password with which devices sign in.',
    'change password, account password, owner login',
  ),
];
