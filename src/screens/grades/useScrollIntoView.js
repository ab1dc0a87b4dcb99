import { useEffect, useRef } from "react";

import { useStableCallback } from "../../hooks/useStableCallback";

/** The offset nearest to `offset` at which the item is fully visible, with `lookaheadSize` after it if that fits. */
export function calculateRevealOffset({ index, itemSize, lookaheadSize, offset, viewportSize }) {
  const itemStart = index * itemSize;
  return Math.min(Math.max(offset, itemStart + itemSize + lookaheadSize - viewportSize), itemStart);
}

/**
 * Keeps the selected item of a list of equally sized items visible whenever the selection, the items or the viewport
 * change. findIndex(selection) gives the item's index, or -1. Returns the list's onLayout handler. The scroll is
 * immediate, because an animation would fall behind rapid taps.
 */
export function useScrollIntoView({
  selectionStore,
  findIndex,
  itemCount,
  itemSize,
  lookaheadSize = 0,
  dimension = "height",
  getOffset,
  scrollToOffset,
}) {
  const viewportSize = useRef(0);

  const revealItem = useStableCallback(() => {
    const index = findIndex(selectionStore.getState());
    if (index < 0 || viewportSize.current === 0) return;
    const offset = getOffset();
    const sizes = { itemSize, lookaheadSize, viewportSize: viewportSize.current };
    const revealOffset = calculateRevealOffset({ index, offset, ...sizes });
    if (revealOffset !== offset) scrollToOffset(revealOffset);
  });

  useEffect(() => selectionStore.subscribe(revealItem), [selectionStore, revealItem]);
  useEffect(() => revealItem(), [itemCount, itemSize, revealItem]);

  return function handleLayout(event) {
    viewportSize.current = event.nativeEvent.layout[dimension];
    revealItem();
  };
}
