import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useStore } from "zustand";

import { createThemedStyles } from "../../../theme";

const LONG_PRESS_MS = 220;
// Less than the distance at which either platform's scroll view takes the touch.
const AXIS_THRESHOLD = [-6, 6];

/**
 * Starts a drag without taking a scroll from the scroll views around it: a short hold always lifts the student, and so
 * does a movement along an axis that does not scroll. A null studentId disables the drag. While the
 * student is dragged, an outline with borderRadius stands in for children, which stay mounted.
 */
export function DraggableStudent({
  studentId,
  dragSource,
  scrollsHorizontally,
  scrollsVertically,
  borderRadius,
  style,
  children,
}) {
  const styles = useStyles();
  const { dragStore, createDragCallbacks } = dragSource;
  const isDragged = useStore(dragStore, (state) => studentId !== null && state.draggedStudentId === studentId);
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
    <View style={style}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={isDragged && styles.hidden}>
          {children}
        </View>
      </GestureDetector>
      {isDragged && <View style={[StyleSheet.absoluteFill, styles.outline, { borderRadius }]} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hidden: { opacity: 0 },
  outline: { borderWidth: 1, borderStyle: "dashed", borderColor: colors.borderStrong, pointerEvents: "none" },
}));
