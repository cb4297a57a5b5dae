import {defineGroup, number, percent, text, toggle} from '../define.js';

export const serviceCharge = defineGroup('Service charge', [
  {
    key: 'service.pct',
    label: 'Service charge %',
    help: 'A percentage added to each new dine-in bill, after discounts.',
    words: `service charge, service fee, service rate, automatic gratuity,
      autograt, mandatory tip, surcharge, cover charge, table charge, svc,
      coperto, add to every bill, service charge amount`,
    ...percent(0),
    preview: 'receipt',
  },
  {
    key: 'service.label',
    label: 'Service charge name',
    help: 'What the charge is called on the Register and on receipts.',
    words: `rename service charge, label, wording, call it gratuity,
      hospitality fee, surcharge name, service fee text`,
    ...text('Service charge', {min: 1, max: 30}),
    needs: ['service.pct', 'service.largePartyPct'],
    preview: 'receipt',
  },
  {
    key: 'service.taxed',
    label: 'Tax the service charge',
    help: 'Taxes the charge at the rates of the items on the bill.',
    words: `taxable service charge, tax on service fee, gratuity taxable,
      service before or after tax, plus plus`,
    ...toggle(false),
    needs: ['service.pct', 'service.largePartyPct'],
    preview: 'receipt',
  },
  {
    key: 'service.onTakeaway',
    label: 'Service charge on takeaway',
    help: 'Adds the service charge to takeaway orders too.',
    words: `service fee dine-in only, no service charge for takeaway, takeaway
      surcharge, packaging fee, delivery charge`,
    ...toggle(false),
    needs: ['service.pct', 'service.largePartyPct'],
  },
  {
    key: 'service.largePartyPct',
    label: 'Large-party service charge',
    help: 'Used instead of the usual service charge for big tables.',
    words: `automatic gratuity, autograt, auto grat, big group, big table,
      group surcharge, mandatory tip for parties, banquet, large party rate`,
    ...percent(0, {zeroMeans: 'none'}),
  },
  {
    key: 'service.largePartyFrom',
    label: 'A large party starts at',
    help: 'The guest count from which the large-party charge applies.',
    words: `party size threshold, minimum group size, how many people for
      automatic gratuity, autograt, big table, parties of six or eight or more`,
    ...number(6, {min: 2, max: 99, unit: 'guests'}),
    needs: ['service.largePartyPct'],
  },
  {
    key: 'service.removable',
    label: 'Service charge can be removed',
    help: 'Lets staff waive the charge on one bill when a guest asks.',
    words: `waive service, optional, discretionary, take off the service fee,
      remove automatic gratuity, guest refuses service, opt out, compulsory`,
    ...toggle(true),
    needs: ['service.pct', 'service.largePartyPct'],
  },
]);
