export const ROLES = ['cashier', 'manager'];

export const isActiveStaff = staff => staff.active && !staff.deleted;

export const isActiveManager = staff =>
  isActiveStaff(staff) && staff.role === 'manager';
