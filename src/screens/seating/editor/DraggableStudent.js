import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useStore } from "zustand";

import { createThemedStyles } from "../../../theme";

const LONG_PRESS_MS = 220;
// Less than the distance at which either platform's scroll view starts to scroll.
const AXIS_THRESHOLD = [-6, 6];

/**
 * Starts a drag on a long press, or on a movement along an axis on which no enclosing scroll view scrolls. A null
 * studentId disables the drag. During the drag, children stay mounted but hidden, and an outline with borderRadius is
 * drawn instead.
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
    const longPressPan = createPan().activateAfterLongPress(LONG_PRESS_MS).withTestId(`drag-${studentId}`);
    if (scrollsHorizontally && scrollsVertically) return longPressPan;

    const immediatePan = createPan();
    if (scrollsHorizontally) immediatePan.failOffsetX(AXIS_THRESHOLD);
    else immediatePan.activeOffsetX(AXIS_THRESHOLD);
    if (scrollsVertically) immediatePan.failOffsetY(AXIS_THRESHOLD);
    else immediatePan.activeOffsetY(AXIS_THRESHOLD);
    return Gesture.Race(longPressPan, immediatePan);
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
