import Box from 'common/primitives/Box';
import Text from 'common/primitives/Text';
import {useTextScale} from 'common/primitives/textSize';

// The width that the name cannot use: padding and the count, and in a list the price and stock.
const BESIDE = {tile: 57, row: 200};
const LETTER_WIDTH = {label: 8, caption: 7};
const FIRST_WIDE_LETTER = '\u1100';

const lengthOf = letters =>
  letters.length + letters.filter(each => each >= FIRST_WIDE_LETTER).length;

/** The last words that fit on one line, or the last letters of a longer word. */
function endingOf(letters, room) {
  const from = letters.findIndex(
    (_, at) => lengthOf(letters.slice(at)) <= room,
  );
  const space = letters.indexOf(' ', from - 1);
  return letters.slice(space < 0 ? from : space + 1).join('');
}

/** Long names mostly differ at the end, so that has a line of its own and is never cut. */
export default function TileName({name, width, isRow, tone, style}) {
  const lines = isRow ? 2 : 3;
  const space = (width - BESIDE[isRow ? 'row' : 'tile']) / useTextScale();
  const letters = [...name];
  const look = {weight: 'medium', tone};
  // Allow one line for the room that is lost when text wraps between words.
  if (lengthOf(letters) * LETTER_WIDTH.label <= space * (lines - 1)) {
    return (
      <Text {...look} variant="label" numberOfLines={lines} style={style}>
        {name}
      </Text>
    );
  }
  const ending = endingOf(letters, Math.max(space / LETTER_WIDTH.caption, 6));
  return (
    <Box style={style}>
      <Text {...look} variant="caption" numberOfLines={lines - 1}>
        {name.slice(0, -ending.length)}
      </Text>
      <Text {...look} variant="caption" numberOfLines={1}>
        {ending}
      </Text>
    </Box>
  );
}
