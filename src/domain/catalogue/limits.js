/** How many of each kind an outlet can have, not counting deleted ones. */
export const MAX_RECORDS = {
  category: 500,
  product: 5000,
  modifierGroup: 1000,
  tax: 50,
  area: 50,
  table: 1000,
  staff: 500,
  paymentMethod: 30,
};

export const CATALOGUE_LIMITS = {
  receiptTextLength: 500,
  taxesPerProduct: 10,
  groupsPerProduct: 20,
  optionsPerGroup: 100,
  picksPerGroup: 20,
  // Records of one kind and their options, deleted ones too: each write is checked against all.
  entriesPerKind: 20_000,
  seats: 99,
  stock: 999999,
  // Hashing is slow on purpose, so one request may ask for only so much of it.
  plainPinsPerWrite: 20,
};
