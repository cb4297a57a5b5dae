/** Gives each item of a known `length` its place in the list, so that scrolling measures nothing. */
export function withOffsets(items) {
  let end = 0;
  return items.map((item, index) => {
    end += item.length;
    return {...item, index, offset: end - item.length};
  });
}

/** The `getItemLayout` of a FlatList whose data is `withOffsets`. */
export const itemLayout = (items, index) => items[index];
