/** A document's rows as a reader sees them, such as "2× Soup 10.00". */
export const rowsOf = document =>
  document.rows
    .filter(row => row.type !== 'rule')
    .map(row =>
      (row.cells ?? [row.lead, row.text, row.amount]).filter(Boolean).join(' '),
    );

export const rowsMatching = (document, pattern) =>
  rowsOf(document).filter(row => pattern.test(row));

export const printContextOf = till => ({
  outlet: till.outlet,
  settings: till.settings,
  format: till.format,
  at: till.now,
  wordings: till.records?.wording,
});
