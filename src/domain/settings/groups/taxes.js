import {defineGroup, recordChoice, text, toggle} from '../define.js';

export const taxes = defineGroup('Taxes', [
  {
    key: 'tax.defaultForNewProducts',
    label: 'Tax for new products',
    help: 'Preselected in a new product\'s form; picking another replaces it, and a second takes "Add another tax".',
    words: `tax for new products`,
    ...recordChoice('tax', ['none']),
    setBy: 'setup',
  },
  {
    key: 'tax.newTaxesInclusive',
    label: 'New taxes are included in prices',
    help: "Preselected in a new tax's form.",
    words: `new taxes are included in prices`,
    ...toggle(false),
  },
  {
    key: 'tax.takeaway',
    label: 'Tax on takeaway orders',
    help: "Taxes of lines on a takeaway order; changing an unpaid order's type applies it again.",
    words: `tax on takeaway orders`,
    ...recordChoice('tax', ['own', 'none']),
  },
  {
    key: 'tax.allowExempt',
    label: 'Allow tax-exempt bills',
    help: 'A manager can take added taxes off a bill, with a reference that the receipt and report show.',
    words: `allow tax-exempt bills`,
    ...toggle(false),
  },
  {
    key: 'tax.menuPricesWithTax',
    label: 'Show menu prices with tax',
    help: 'Tiles show the price with its added taxes.',
    words: `show menu prices with tax`,
    ...toggle(false),
  },
  {
    key: 'tax.registrationLabel',
    label: 'Tax number label',
    help: 'Printed before the tax number.',
    words: `tax number label`,
    ...text('Tax ID', {max: 20}),
    needs: ['tax.registrationNumber'],
    preview: 'receipt',
  },
  {
    key: 'tax.registrationNumber',
    label: 'Tax number',
    help: 'Printed on receipts when set.',
    words: `tax number`,
    ...text('', {max: 40}),
    preview: 'receipt',
  },
]);
