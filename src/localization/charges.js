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
  otherService: (bill, was, becomes) =>
    `The service charge for ${bill} goes from ${was} to ${becomes}.`,
  otherTaxes: 'Dine-in and takeaway are taxed differently.',
  otherSettings:
    'The bills were opened under different settings for rounding or for tax on service.',
  otherCharges: (was, becomes, reasons) => ({
    title: `The total due changes from ${was} to ${becomes}`,
    message: reasons.join(' '),
    action: 'Go ahead',
  }),
  reference: 'Exemption reference',
};
