export const chargesText = {
  notRemovable:
    'The service charge can’t be removed. A manager can allow that in Settings.',
  exemptOff:
    'Tax-exempt bills are turned off. A manager can allow them in Settings.',
  exempt: 'Make this bill tax exempt',
  joinExempt: 'Move items to a tax-exempt bill',
  onlyOn: {
    taxExempt: bill => `Only ${bill} is tax exempt.`,
    serviceWaived: bill => `Only ${bill} had its service charge removed.`,
  },
  otherCharges: (bill, differences) => ({
    title: `Charge these items as on ${bill}?`,
    message: differences.join(' '),
    action: 'Move them',
  }),
  reference: 'Exemption reference',
};
