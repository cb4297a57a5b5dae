import sortBy from 'lodash/sortBy.js';
import {orderText} from '../../localization/ordering.js';
import {courseOf, coursePlace} from './courses.js';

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
    place: coursePlace,
    heading: (line, courses) =>
      courseOf(line, courses)?.name ?? orderText.noCourse,
  },
};

const lineRow = line => ({key: line.id});

function groupedRows(lines, grouping, courses) {
  const place = line => grouping.place(line, courses);
  return sortBy(lines, place).flatMap((line, index, sorted) =>
    index > 0 && place(sorted[index - 1]) === place(line)
      ? [lineRow(line)]
      : [
          {
            key: `heading ${place(line)}`,
            heading: grouping.heading(line, courses),
          },
          lineRow(line),
        ],
  );
}

/** The cart from top to bottom: `{key, heading}` rows, and `{key}` with the id of a line. */
export function cartRows(allLines, settings, courses) {
  const lines = allLines.filter(
    line => settings['void.showLines'] || !line.voided,
  );
  const lineOrder = settings['order.lineOrder'];
  if (lineOrder in GROUPINGS) {
    return groupedRows(lines, GROUPINGS[lineOrder], courses);
  }
  return (lineOrder === 'newest first' ? lines.reverse() : lines).map(lineRow);
}
