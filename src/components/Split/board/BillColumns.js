import {useEffect, useRef, useState} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import Card from 'common/display/Card';
import {useLayout} from 'common/hooks/useLayout';
import Box from 'common/primitives/Box';
import {useTextScale} from 'common/primitives/textSize';
import {sizes, spacing} from 'theme';
import DropTarget from '../drag/DropTarget';
import EdgeScrollView from '../drag/EdgeScrollView';
import {useWindowSize} from '../drag/useWindowSize';
import BillFigures from './BillFigures';
import BillHeading from './BillHeading';

// Part of the next column stays visible, as a hint that the list scrolls.
const PEEK = 0.25;

function columnWidth(room, count, narrowest) {
  const widthOf = columns => (room + spacing.md) / columns - spacing.md;
  const fitting = (room + spacing.md) / (narrowest + spacing.md);
  return widthOf(
    count <= fitting ? count : Math.max(1, Math.floor(fitting - PEEK)) + PEEK,
  );
}

export default function BillColumns({cards, renderItem, narrowest, adder}) {
  const [room, setRoom] = useState(useLayout().width - sizes.rail);
  const width = columnWidth(room, cards.length, narrowest * useTextScale());
  const list = useRef();
  const shownCount = useRef(cards.length);
  useEffect(() => {
    if (adder && cards.length > shownCount.current) {
      list.current.scrollToOffset({offset: cards.length * width});
    }
    shownCount.current = cards.length;
  });
  return (
    <Box style={styles.board}>
      <FlatList
        ref={list}
        horizontal
        data={cards}
        keyExtractor={card => String(card.number)}
        // Makes room for a new column before it is drawn, so that the list can scroll to it.
        getItemLayout={(_, index) => ({
          index,
          length: width,
          offset: index * (width + spacing.md),
        })}
        renderScrollComponent={props => <EdgeScrollView {...props} />}
        keyboardShouldPersistTaps="handled"
        windowSize={useWindowSize(5)}
        onLayout={event => setRoom(event.nativeEvent.layout.width)}
        style={styles.fill}
        contentContainerStyle={styles.columns}
        renderItem={({item}) => (
          <Column card={item} width={width} renderItem={renderItem} />
        )}
      />
      {adder}
    </Box>
  );
}

function Column({card, width, renderItem}) {
  return (
    <DropTarget position={card.position} style={[styles.column, {width}]}>
      <Card style={styles.fill}>
        <BillHeading card={card}>{card.badge}</BillHeading>
        <FlatList
          data={card.items}
          renderItem={({item}) => renderItem(item, card)}
          windowSize={5}
          tabIndex={0}
          style={styles.items}
          contentContainerStyle={styles.spaced}
        />
        {card.tail}
        <Box style={styles.footer}>
          <BillFigures bill={card.bill} />
          {card.actions}
          {card.pay}
        </Box>
      </Card>
    </DropTarget>
  );
}

const styles = StyleSheet.create({
  board: {flex: 1, flexDirection: 'row', gap: spacing.md},
  fill: {flex: 1},
  columns: {gap: spacing.md},
  column: {height: '100%'},
  items: {flexGrow: 0},
  spaced: {gap: spacing.sm},
  footer: {gap: spacing.sm, marginTop: 'auto'},
});
