import {isInUse} from '../catalogue/records.js';

export const ROLES = ['cashier', 'manager'];

export const isActiveManager = staff =>
  isInUse(staff) && staff.role === 'manager';
