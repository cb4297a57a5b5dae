// Arabic, Persian and Thai keyboards. Each run starts at a multiple of 16.
const OTHER_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\u0e50-\u0e59]/g;

/** Brings what keyboards and clipboards produce down to plain characters. */
export const tidy = text =>
  text
    .normalize('NFKC')
    .replace(OTHER_DIGITS, digit => digit.charCodeAt(0) % 16)
    .replace(/[\u200e\u200f]/g, '')
    .replace(/[\u066b。]/g, '.')
    .replace(/[‘’\u066c]/g, "'")
    .replace(/[−–]/g, '-')
    // "12,-" is twelve and no cents in much of Europe.
    .replace(/(\d)[.,]-{1,2}(?![\d-])/, '$1')
    .replace(/\s+/g, ' ')
    .trim();
