const DAY_STARTS_AT = 4 * 60 * 60 * 1000;

export const businessDay = at =>
  new Date(at - DAY_STARTS_AT).toISOString().slice(0, 10);
