/** How many guests there are, if anyone counted them. The usual number is only a guess. */
export const countedGuests = order =>
  (order.type === 'dineIn' && !order.guestsUncounted && order.guestCount) ||
  null;
