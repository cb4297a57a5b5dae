/** Props for a row of the cart that scroll it into full view once it is selected, and so grows. */
export function useRevealed(isSelected, {scroller, sizes}) {
  function reveal({nativeEvent: {layout: row}}) {
    const {offset, height} = sizes.current;
    const y = Math.min(row.y, Math.max(offset, row.y + row.height - height));
    if (y !== offset) {
      scroller.current.scrollTo({y, animated: false});
    }
  }
  return {onLayout: isSelected ? reveal : undefined};
}
