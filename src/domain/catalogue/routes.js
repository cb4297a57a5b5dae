/** The PUT route that saves each kind of record. */
export const ADMIN_ROUTES = {
  outlet: '/outlet',
  category: '/menu/categories',
  product: '/menu/products',
  modifierGroup: '/menu/modifier-groups',
  stock: '/menu/stock',
  tax: '/taxes',
  area: '/areas',
  table: '/tables',
  staff: '/staff',
  paymentMethod: '/payment-methods',
  setting: '/settings',
};
