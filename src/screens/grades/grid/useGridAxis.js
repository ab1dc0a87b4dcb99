import { startTransition, useCallback, useDeferredValue, useRef, useState } from "react";

import { useScrollIntoView } from "../useScrollIntoView";

/** The indexes from `start` to `end`, exclusive, of the visible items and `overscanCount` more on each side. */
export function calculateRenderRange({ offset, itemSize, itemCount, visibleCount, overscanCount }) {
  // The offset is out of bounds during a bounce, and until the scroll event after a resize.
  const firstIndex = Math.max(Math.min(Math.round(offset / itemSize), itemCount - visibleCount), 0);
  return {
    start: Math.max(firstIndex - overscanCount, 0),
    end: Math.min(firstIndex + visibleCount + overscanCount, itemCount),
  };
}

/**
 * The rows or the columns of the grid: which of them to render, and the handlers of their ScrollView. handleScroll takes
 * the offset. An overscanCount of Infinity renders all items, and must not become finite again.
 * revealOptions are those of useScrollIntoView.
 */
export function useGridAxis({ itemCount, itemSize, visibleCount, overscanCount, scrollToOffset, ...revealOptions }) {
  const latestOffset = useRef(0);
  // A multiple of itemSize, so that scrolling renders once per item and not once per event.
  const [renderedOffset, setRenderedOffset] = useState(0);
  // The first frame has only the visible items. The others follow in a background render.
  const renderedOverscanCount = useDeferredValue(overscanCount, 0);
  const handleViewportLayout = useScrollIntoView({
    ...revealOptions,
    itemCount,
    itemSize,
    scrollToOffset,
    getOffset: () => latestOffset.current,
  });

  const handleScroll = useCallback(
    (offset) => {
      latestOffset.current = offset;
      if (overscanCount === Infinity) return;
      startTransition(() => setRenderedOffset(Math.round(offset / itemSize) * itemSize));
    },
    [itemSize, overscanCount],
  );

  function handleLayout(event) {
    // A ScrollView that was hidden can lose its offset without a scroll event, and would then show unrendered items.
    if (latestOffset.current > 0) scrollToOffset(latestOffset.current);
    handleViewportLayout(event);
  }

  const range = calculateRenderRange({
    offset: renderedOffset,
    itemSize,
    itemCount,
    visibleCount,
    overscanCount: renderedOverscanCount,
  });
  return { ...range, handleScroll, handleLayout };
}
