const SEPARATOR = ', ';

const fenced = text => `${SEPARATOR}${text}${SEPARATOR}`;

export const hasQuickNote = (note, quickNote) =>
  fenced(note.trim()).includes(fenced(quickNote));

const withoutQuickNote = (note, quickNote) =>
  fenced(note.trim())
    .replace(fenced(quickNote), SEPARATOR)
    .slice(SEPARATOR.length, -SEPARATOR.length);

export const toggleQuickNote = (note, quickNote) =>
  hasQuickNote(note, quickNote)
    ? withoutQuickNote(note, quickNote)
    : [note.trim(), quickNote].filter(Boolean).join(SEPARATOR);

export const isOnlyQuickNotes = (note, quickNotes) =>
  quickNotes.reduce(withoutQuickNote, note) === '';
