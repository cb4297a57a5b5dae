import {useLayout} from 'common/hooks/useLayout';
import {billRows} from 'domain/splits/shares';
import {billedLines} from 'domain/totals';
import ShareRow from 'widgets/bill/ShareRow';
import BillColumns from './BillColumns';
import BillStack from './BillStack';
import ItemFace from './ItemFace';

const NARROWEST_COLUMN = {plain: 216, movable: 250};

const piecesOf = bill =>
  bill.lines.map((line, index) => ({
    key: line.id,
    line,
    cents: bill.totals.lines[index].grossCents,
  }));

const rowsOf = bill => billRows(bill, billedLines(bill));

const plainItem = ({line, label, cents}) =>
  line ? (
    <ItemFace line={line} cents={cents} />
  ) : (
    <ShareRow label={label} cents={cents} />
  );

/**
 * Bills side by side on a tablet, and one under another on a phone. A card is
 * `{number, bill, note}` with the elements `badge`, `head`, `tail`, `actions` and
 * `pay`; one with a `position` takes drops. `adder` follows the last card.
 */
export default function BillBoard({cards, renderItem, adder}) {
  const Layout = useLayout().isPhone ? BillStack : BillColumns;
  // Where items can be moved, a row is one piece. Elsewhere it is the whole item, above this bill's
  // share.
  const itemsOf = renderItem ? piecesOf : rowsOf;
  return (
    <Layout
      cards={cards.map(card => ({
        ...card,
        items: card.bill ? itemsOf(card.bill) : [],
      }))}
      renderItem={renderItem ?? plainItem}
      narrowest={NARROWEST_COLUMN[renderItem ? 'movable' : 'plain']}
      adder={adder}
    />
  );
}
