import {toggleQuickNote} from './notes.js';

test.each([
  ['', 'No ice', 'No ice'],
  ['Very hot ', 'No ice', 'Very hot, No ice'],
  ['Allergy, No ice, Very hot', 'No ice', 'Allergy, Very hot'],
  ['No ice', 'No ice', ''],
  ['No ice cream', 'No ice', 'No ice cream, No ice'],
  ['Salt, no pepper', 'Salt, no pepper', ''],
])('"%s" with a tap on "%s" becomes "%s"', (note, quickNote, expected) => {
  expect(toggleQuickNote(note, quickNote)).toBe(expected);
});
