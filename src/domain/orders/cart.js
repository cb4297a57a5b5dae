import sortBy from 'lodash/sortBy.js';
import {orderText} from '../../localization/ordering.js';

export const seatName = seat =>
  seat ? orderText.seat(seat) : orderText.wholeTable;

const GROUPINGS = {
  'by category': {
    place: line => line.categoryName.toLowerCase(),
    heading: line => line.categoryName,
  },
  'by seat': {
    place: line => line.seat ?? 0,
    heading: line => seatName(line.seat),
  },
  'by course': {
    place: line => line.course ?? 0,
    heading: line => line.courseName ?? orderText.noCourse,
  },
};

const lineRow = line => ({key: line.id});

function groupedRows(lines, {place, heading}) {
  return sortBy(lines, place).flatMap((line, index, sorted) =>
    index > 0 && place(sorted[index - 1]) === place(line)
      ? [lineRow(line)]
      : [
          {key: `heading ${place(line)}`, heading: heading(line)},
          lineRow(line),
        ],
  );
}

/** The cart from top to bottom: `{key, heading}` rows, and `{key}` with the id of a line. */
export function cartRows(allLines, settings) {
  const lines = allLines.filter(
    line => settings['void.showLines'] || !line.voided,
  );
  const lineOrder = settings['order.lineOrder'];
  if (lineOrder in GROUPINGS) {
    return groupedRows(lines, GROUPINGS[lineOrder]);
  }
  return (lineOrder === 'newest first' ? lines.reverse() : lines).map(lineRow);
}
