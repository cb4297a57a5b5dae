// A document is `{title, rows}` in plain JSON. The preview, the printer and the shared
// image all draw the same rows, so no user's text ever becomes a printer command.

/**
 * `look` takes a `lead` before the text and an `amount` after it, `isBold`, `isCentred`,
 * `isIndented`, and a `size`: small, large, double, or roomy for a line to write on.
 */
export const textRow = (text, look) => text && {type: 'text', text, ...look};

export const centred = (text, look) =>
  textRow(text, {isCentred: true, ...look});

export const heading = text => centred(text, {size: 'large', isBold: true});

export const detail = (text, amount) =>
  textRow(text, {amount, size: 'small', isIndented: true});

export const columnsRow = cells => ({type: 'columns', cells});

export const qrRow = text => text && {type: 'qr', text};

/** Sections are lists of rows, with a rule between them. Empty rows and sections are left out. */
export function documentOf(title, sections) {
  const rows = sections
    .map(section => (section || []).filter(Boolean))
    .filter(section => section.length > 0)
    .flatMap(section => [{type: 'rule'}, ...section]);
  return {title, rows: rows.slice(1)};
}
