export const chargesText = {
  notRemovable:
    'The service charge can’t be removed. A manager can allow that in Settings.',
  exemptOff:
    'Tax-exempt bills are turned off. A manager can allow them in Settings.',
  exempt: 'Make this bill tax exempt',
  reference: 'Exemption reference',
};
