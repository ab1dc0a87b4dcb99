import { useEffect, useEffectEvent, useState } from "react";

/** The offset nearest to `offset` at which the item is fully visible, with `lookaheadSize` after it if that fits. */
export function calculateRevealOffset({ index, itemSize, lookaheadSize, offset, viewportSize }) {
  const itemStart = index * itemSize;
  return Math.min(Math.max(offset, itemStart + itemSize + lookaheadSize - viewportSize), itemStart);
}

/**
 * Keeps the item at `index` (-1 for none) of a list of equally sized items visible whenever `selection` or the
 * viewport changes. Returns the list's onLayout handler. The scroll is immediate, because an animation would fall
 * behind rapid taps.
 */
export function useScrollIntoView({
  selection,
  index,
  itemSize,
  lookaheadSize = 0,
  dimension = "height",
  getOffset,
  scrollToOffset,
}) {
  const [viewportSize, setViewportSize] = useState(0);

  const revealItem = useEffectEvent(() => {
    if (index < 0 || viewportSize === 0) return;
    const offset = getOffset();
    const revealOffset = calculateRevealOffset({ index, itemSize, lookaheadSize, offset, viewportSize });
    if (revealOffset !== offset) scrollToOffset(revealOffset);
  });

  useEffect(() => revealItem(), [selection, index, itemSize, viewportSize]);

  return (event) => setViewportSize(event.nativeEvent.layout[dimension]);
}
