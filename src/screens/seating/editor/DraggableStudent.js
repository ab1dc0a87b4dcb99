import { useMemo } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

const LONG_PRESS_MS = 220;
// Less than the distance at which either platform's scroll view takes the touch.
const AXIS_THRESHOLD = [-6, 6];

/**
 * Starts a drag without taking a scroll from the scroll views around it: a short hold always lifts the student, and so
 * does a movement along an axis that does not scroll. A null studentId disables the drag.
 */
export function DraggableStudent({ studentId, createDragCallbacks, scrollsHorizontally, scrollsVertically, children }) {
  const gesture = useMemo(() => {
    const { onStart, onUpdate, onEnd } = createDragCallbacks(studentId);
    const createPan = () =>
      Gesture.Pan()
        .enabled(studentId !== null)
        .maxPointers(1)
        .onStart(onStart)
        .onUpdate(onUpdate)
        .onEnd(onEnd);
    const heldPan = createPan().activateAfterLongPress(LONG_PRESS_MS).withTestId(`drag-${studentId}`);
    if (scrollsHorizontally && scrollsVertically) return heldPan;

    const immediatePan = createPan();
    if (scrollsHorizontally) immediatePan.failOffsetX(AXIS_THRESHOLD);
    else immediatePan.activeOffsetX(AXIS_THRESHOLD);
    if (scrollsVertically) immediatePan.failOffsetY(AXIS_THRESHOLD);
    else immediatePan.activeOffsetY(AXIS_THRESHOLD);
    return Gesture.Race(heldPan, immediatePan);
  }, [createDragCallbacks, scrollsHorizontally, scrollsVertically, studentId]);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
