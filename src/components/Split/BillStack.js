import {SectionList, StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'theme';
import BillHeading from './BillHeading';
import DropTarget from './DropTarget';

// A card is cut into slices, so that a long bill draws only the rows in sight.
const slice = (card, style, content) => (
  <DropTarget position={card.position} style={[styles.slice, style]}>
    {content}
  </DropTarget>
);

export default function BillStack({cards, renderItem, adder}) {
  return (
    <SectionList
      sections={cards.map(card => ({
        key: String(card.number),
        data: card.items,
        card,
      }))}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={20}
      windowSize={7}
      style={styles.list}
      renderSectionHeader={({section: {card}}) =>
        slice(card, styles.top, <BillHeading card={card} />)
      }
      renderItem={({item, section: {card}}) =>
        slice(card, null, renderItem(item, card))
      }
      renderSectionFooter={({section: {card}}) =>
        slice(
          card,
          styles.bottom,
          <>
            {card.tail}
            {card.footer}
          </>,
        )
      }
      ListFooterComponent={adder}
    />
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
    paddingBottom: spacing.md,
    borderBottomLeftRadius: radii.md,
    borderBottomRightRadius: radii.md,
  },
});
