import { useCallback, useEffect } from "react";
import {
  clamp,
  scrollTo,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useFrameCallback,
  useSharedValue,
} from "react-native-reanimated";

import { calculateEdgeScrollSpeed, isInViewport } from "../roomCoordinates";

/** Tracks the room's scroll offsets, and scrolls the room while a dragged tile is near an edge of the viewport. */
export function useRoomScroll({ layout, pointer, dragStore }) {
  const horizontalScrollRef = useAnimatedRef();
  const verticalScrollRef = useAnimatedRef();
  const scrollX = useSharedValue(0);
  const scrollY = useSharedValue(0);
  const onHorizontalScroll = useAnimatedScrollHandler((event) => scrollX.set(event.contentOffset.x));
  const onVerticalScroll = useAnimatedScrollHandler((event) => scrollY.set(event.contentOffset.y));

  const scrollAtEdge = useCallback(
    ({ timeSincePreviousFrame }) => {
      "worklet";
      const point = pointer.get();
      if (point === null || !isInViewport(layout, point)) return;
      const elapsedMs = timeSincePreviousFrame ?? 0;
      const deltaX = calculateEdgeScrollSpeed(point.x, layout.viewport.width) * elapsedMs;
      const deltaY = calculateEdgeScrollSpeed(point.y, layout.viewport.height) * elapsedMs;
      if (deltaX !== 0) scrollTo(horizontalScrollRef, clamp(scrollX.get() + deltaX, 0, layout.maxScrollX), 0, false);
      if (deltaY !== 0) scrollTo(verticalScrollRef, 0, clamp(scrollY.get() + deltaY, 0, layout.maxScrollY), false);
    },
    [horizontalScrollRef, layout, pointer, scrollX, scrollY, verticalScrollRef],
  );
  const edgeScroll = useFrameCallback(scrollAtEdge, false);

  const canScroll = layout.maxScrollX + layout.maxScrollY > 0;
  useEffect(
    () => dragStore.subscribe(({ draggedStudentId }) => edgeScroll.setActive(canScroll && draggedStudentId !== null)),
    [canScroll, dragStore, edgeScroll],
  );

  // A flip or a zoom starts at the front of the room.
  const { isFlipped, isOverview } = layout;
  useEffect(() => {
    horizontalScrollRef.current.scrollTo({ x: 0, animated: false });
    if (isFlipped) verticalScrollRef.current.scrollToEnd({ animated: false });
    else verticalScrollRef.current.scrollTo({ y: 0, animated: false });
  }, [horizontalScrollRef, verticalScrollRef, isFlipped, isOverview]);

  // A room that opens flipped has no height yet when the effect runs.
  function handleContentSizeChange() {
    if (isFlipped) verticalScrollRef.current.scrollToEnd({ animated: false });
  }

  return {
    scrollX,
    scrollY,
    horizontalScrollProps: { ref: horizontalScrollRef, onScroll: onHorizontalScroll },
    verticalScrollProps: {
      ref: verticalScrollRef,
      onScroll: onVerticalScroll,
      onContentSizeChange: handleContentSizeChange,
    },
  };
}
