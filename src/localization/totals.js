export const totalsText = {
  subtotal: 'Subtotal',
  discount: 'Discount',
  service: 'Service charge',
  rounding: 'Rounding',
  total: 'Total',
  withRate: (name, rate) => `${name} ${rate}`,
  included: tax => `${tax} (included)`,
};
