export const discountText = {
  overLimit: limit => `Discounts above ${limit} need a manager`,
};
