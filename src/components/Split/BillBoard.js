import {useLayout} from 'common/useLayout';
import {seatsOf} from 'domain/splits/draft';
import {orderText} from 'localization/ordering';
import BillColumns from './BillColumns';
import BillStack from './BillStack';
import ItemFace from './ItemFace';

/** A bill's lines as a card lists them. */
export const itemsOf = bill =>
  bill?.lines.map((line, index) => ({
    key: line.id,
    line,
    cents: bill.totals.lines[index].grossCents,
  })) ?? [];

export function seatNote(bill) {
  const seats = seatsOf(bill);
  return seats.length === 1 && orderText.seat(seats[0]);
}

const plainItem = ({line, cents}) => <ItemFace line={line} cents={cents} />;

/**
 * Bills side by side on a tablet, and one under another on a phone. A card is
 * `{number, note, badge, head, items, tail, footer}`; `adder` follows the last one.
 */
export default function BillBoard({cards, renderItem = plainItem, adder}) {
  const Layout = useLayout().isPhone ? BillStack : BillColumns;
  return <Layout cards={cards} renderItem={renderItem} adder={adder} />;
}
