import {device} from './groups/device.js';
import {discounts} from './groups/discounts.js';
import {floor} from './groups/floor.js';
import {kitchen} from './groups/kitchen.js';
import {menu} from './groups/menu.js';
import {modifiers} from './groups/modifiers.js';
import {ordering} from './groups/ordering.js';
import {payments} from './groups/payments.js';
import {printers} from './groups/printers.js';
import {receipts} from './groups/receipts.js';
import {region} from './groups/region.js';
import {reports} from './groups/reports.js';
import {rounding} from './groups/rounding.js';
import {serviceCharge} from './groups/serviceCharge.js';
import {splitting} from './groups/splitting.js';
import {staff} from './groups/staff.js';
import {stock} from './groups/stock.js';
import {taxes} from './groups/taxes.js';
import {tips} from './groups/tips.js';
import {voids} from './groups/voids.js';

/** `{name, settings}`, in the order of the screen and the manual. */
export const GROUPS = [
  region,
  taxes,
  serviceCharge,
  rounding,
  discounts,
  floor,
  ordering,
  menu,
  modifiers,
  stock,
  kitchen,
  splitting,
  payments,
  tips,
  voids,
  receipts,
  printers,
  staff,
  reports,
  device,
];

export const SETTINGS = GROUPS.flatMap(group => group.settings);

const BY_KEY = new Map(SETTINGS.map(setting => [setting.key, setting]));

export const settingOf = key => BY_KEY.get(key);
