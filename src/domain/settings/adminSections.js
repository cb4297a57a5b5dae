import {settingsText} from '../../localization/settings.js';

const section = (id, label, help, words) => ({
  key: `manage.${id}`,
  section: id,
  group: settingsText.inManage,
  label,
  help,
  words,
});

/** The parts of Manage, which owners look for among the settings too. */
export const ADMIN_SECTIONS = [
  section(
    'products',
    'Products',
    'Add and edit what you sell, and its prices.',
    `menu, edit the menu, add an item, new dish, change a price, price list,
    delete a product, import the menu, stock count, item library`,
  ),
  section(
    'categories',
    'Categories',
    'Name and arrange the parts of your menu.',
    'add a category, rename category, menu groups, menu sections, departments',
  ),
  section(
    'modifiers',
    'Modifier groups',
    'The sizes, extras and other options of products.',
    'modifiers, add a topping, sizes, sides, milk options, modifier sets',
  ),
  section(
    'taxes',
    'Tax rates',
    'Add taxes, and set their names and rates.',
    'taxes, add a tax, change the tax rate, tax percent, second tax',
  ),
  section(
    'tables',
    'Tables and areas',
    'Add, name and arrange tables and areas.',
    `tables, add a table, rename tables, delete a table, table layout,
    floor plan, rooms, sections`,
  ),
  section(
    'staff',
    'Staff',
    'Who works here, with their roles and PINs.',
    `add an employee, new waiter, remove staff, change PIN, reset PIN,
    forgot PIN, make someone a manager, roles, team`,
  ),
  section(
    'methods',
    'Payment methods',
    'The ways in which guests can pay.',
    `payment types, tender types, add a payment method, gift card, voucher,
    bank transfer, wallet`,
  ),
  section(
    'outlet',
    'Outlet details',
    'Your name, currency, and the words around a receipt.',
    `business name, restaurant name, shop name, address, phone number,
    receipt header, receipt footer, thank you message, change currency`,
  ),
  section(
    'devices',
    'Devices',
    'See which devices are signed in, and sign one out.',
    'device list, lost tablet, stolen phone, remove a device, add a device',
  ),
  section(
    'password',
    'Owner’s password',
    'Change the password with which devices sign in.',
    'change password, account password, owner login',
  ),
];
