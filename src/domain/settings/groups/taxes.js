import {defineGroup, recordChoice, text, toggle} from '../define.js';

export const taxes = defineGroup('Taxes', [
  {
    key: 'tax.defaultForNewProducts',
    label: 'Tax for new products',
    help: 'The tax that is already chosen when you add a product.',
    words: `default tax, standard rate, usual tax rate, apply tax to new items
      automatically, preselected tax, tax class, tax rate, tax percent`,
    ...recordChoice('tax', ['none']),
    setBy: 'setup',
  },
  {
    key: 'tax.newTaxesInclusive',
    label: 'New taxes are included in prices',
    help: 'A tax that you add starts as part of the price instead of on top of it.',
    words: `tax inclusive pricing, exclusive, prices already include tax, tax
      built in, added on top, additive tax, gross prices, incl, excl, plus tax`,
    ...toggle(false),
  },
  {
    key: 'tax.takeaway',
    label: 'Tax on takeaway orders',
    help: 'Lets takeaway orders carry another tax than eating in, or none.',
    words: `dining option tax, eat in or take out rate, dine-in versus
      takeaway, reduced rate, lower tax, zero rated cold food, no tax on
      takeaway, fiscal position, off premises, delivery tax`,
    ...recordChoice('tax', ['own', 'none']),
  },
  {
    key: 'tax.allowExempt',
    label: 'Allow tax-exempt bills',
    help: 'A manager can take added taxes off one bill, with a reference.',
    words: `tax exemption, tax free, remove tax from a bill, waive tax, no tax
      for a customer, non-profit, charity, church, school, government,
      diplomat, resale certificate, duty free, does not pay tax, wholesale,
      embassy`,
    ...toggle(false),
  },
  {
    key: 'tax.menuPricesWithTax',
    label: 'Show menu prices with tax',
    help: 'Product tiles show the price with added taxes already in it.',
    words: `display prices including tax, after-tax price, gross price on
      buttons, final price, all-in price, tax on tiles`,
    ...toggle(false),
  },
  {
    key: 'tax.registrationLabel',
    label: 'Tax number label',
    help: 'The words printed in front of your tax number.',
    words: `tax ID caption, rename tax ID, call it VAT No, tax number prefix,
      wording, ABN, GSTIN, TRN, NIF`,
    ...text('Tax ID', {max: 20}),
    needs: ['tax.registrationNumber'],
    preview: 'receipt',
  },
  {
    key: 'tax.registrationNumber',
    label: 'Tax number',
    help: 'Your business’s tax registration, printed on every receipt.',
    words: `tax ID, VAT reg no, registration number, company number, business
      number, fiscal code, ABN, EIN, TIN, GSTIN, TRN, NIF, CIF, RFC, SIRET,
      UEN, NPWP, CNPJ, tax number on receipts and invoices`,
    ...text('', {max: 40}),
    preview: 'receipt',
  },
]);
