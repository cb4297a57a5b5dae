import {useLayout} from 'common/useLayout';
import BillColumns from './BillColumns';
import BillStack from './BillStack';
import ItemFace from './ItemFace';

const NARROWEST_COLUMN = {plain: 216, movable: 250};

const itemsOf = bill =>
  bill?.lines.map((line, index) => ({
    key: line.id,
    line,
    cents: bill.totals.lines[index].grossCents,
  })) ?? [];

const plainItem = ({line, cents}) => <ItemFace line={line} cents={cents} />;

/**
 * Bills side by side on a tablet, and one under another on a phone. A card is
 * `{number, bill, note}` with the elements `badge`, `head`, `tail`, `actions` and
 * `pay`; one with a `position` takes drops. `adder` follows the last card.
 */
export default function BillBoard({cards, renderItem, adder}) {
  const Layout = useLayout().isPhone ? BillStack : BillColumns;
  return (
    <Layout
      cards={cards.map(card => ({...card, items: itemsOf(card.bill)}))}
      renderItem={renderItem ?? plainItem}
      narrowest={NARROWEST_COLUMN[renderItem ? 'movable' : 'plain']}
      adder={adder}
    />
  );
}
