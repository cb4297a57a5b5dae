/**
 * What staff.history lets someone see, as filter values that override their own
 * choices, or null if they may see no bills.
 */
export function historyLimits(staff, allowance, today) {
  if (staff.role === 'manager' || allowance === 'all') {
    return {};
  }
  if (allowance === 'none') {
    return null;
  }
  const onlyToday = {from: today, to: today};
  return allowance === 'today' ? onlyToday : {...onlyToday, waiterId: staff.id};
}
