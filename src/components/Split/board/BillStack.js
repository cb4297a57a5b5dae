import {SectionList, StyleSheet} from 'react-native';
import Text from 'common/primitives/Text';
import {unroundedCents} from 'domain/totals';
import {useFormat} from 'store/hooks';
import {colors, radii, spacing} from 'theme';
import DropTarget from '../drag/DropTarget';
import EdgeScrollView from '../drag/EdgeScrollView';
import {useWindowSize} from '../drag/useWindowSize';
import BillFigures from './BillFigures';
import BillHeading from './BillHeading';

// A card is cut into slices, so that a long bill draws only the rows in sight.
const slice = (card, style, content) => (
  <DropTarget position={card.position} style={[styles.slice, style]}>
    {content}
  </DropTarget>
);

// Equal parts list the same items until one is changed, so each is collapsed to one row.
const listsItems = bill =>
  bill?.splitMode === 'by item' ||
  (bill?.allotment &&
    bill.allotment.unroundedCents !== unroundedCents(bill.totals));

const sectionOf = card => ({
  key: String(card.number),
  data: listsItems(card.bill) ? card.items : [],
  card,
});

export default function BillStack({cards, renderItem, adder}) {
  return (
    <SectionList
      sections={cards.map(sectionOf)}
      stickySectionHeadersEnabled={false}
      renderScrollComponent={props => <EdgeScrollView {...props} />}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={20}
      windowSize={useWindowSize(7)}
      style={styles.list}
      renderSectionHeader={({section: {card}}) =>
        slice(
          card,
          styles.top,
          <BillHeading card={card}>
            {card.pay || (card.badge && <Settled card={card} />)}
          </BillHeading>,
        )
      }
      renderItem={({item, section: {card}}) =>
        slice(card, null, renderItem(item, card))
      }
      renderSectionFooter={({section: {card, data}}) =>
        slice(
          card,
          styles.bottom,
          <>
            {card.tail}
            {data.length > 0 && <BillFigures bill={card.bill} />}
            {card.actions}
          </>,
        )
      }
      ListFooterComponent={adder}
    />
  );
}

function Settled({card: {bill, badge}}) {
  const format = useFormat();
  return (
    <>
      {badge}
      <Text variant="price">{format.money(bill.totals.totalCents)}</Text>
    </>
  );
}

const styles = StyleSheet.create({
  list: {flex: 1},
  slice: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
    backgroundColor: colors.surface,
  },
  top: {
    paddingTop: spacing.md,
    borderTopLeftRadius: radii.md,
    borderTopRightRadius: radii.md,
  },
  bottom: {
    marginBottom: spacing.md,
    minHeight: radii.md,
    borderBottomLeftRadius: radii.md,
    borderBottomRightRadius: radii.md,
  },
});
