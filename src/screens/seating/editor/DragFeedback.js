import { memo } from "react";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { useStore } from "zustand";

import { createThemedStyles } from "../../../theme";
import { getSeatOrigin, getSeatShape } from "../roomCoordinates";
import { SeatFace } from "../SeatFace";

const MIN_LIFTED_SIZE = { width: 56, height: 66 };
// The occupant whom a drop would displace shows through the highlight.
const TARGET_OPACITY = 0.7;
const LIFT_TIMING = { duration: 120 };

/** Highlights the seat under the finger. It is a child of the room's scrolled content. */
export const DropTarget = memo(function DropTarget({ layout, targetIndex }) {
  const styles = useStyles();
  const animatedStyle = useAnimatedStyle(() => {
    const seatIndex = targetIndex.get();
    const { x, y } = getSeatOrigin(layout, seatIndex ?? 0);
    return {
      opacity: seatIndex === null ? 0 : TARGET_OPACITY,
      transform: [{ translateX: x }, { translateY: y }, { scale: 1.06 }],
    };
  });
  const shape = getSeatShape(layout);
  return <Animated.View testID="drop-target" style={[styles.overlay, styles.target, shape, animatedStyle]} />;
});

function DraggedStudentFace({ students, dragStore, shape }) {
  const styles = useStyles();
  const student = useStore(dragStore, (state) => students.find(({ id }) => id === state.draggedStudentId));
  if (!student) return null;
  return <SeatFace appearance="occupied" student={student} shape={shape} style={styles.lifted} />;
}

/** The tile under the finger. It is a child of the viewport, so that no scroll view clips it. */
export const LiftedTile = memo(function LiftedTile({ students, dragStore, layout, touch, tileCenter, viewportOrigin }) {
  const styles = useStyles();
  const seatWidth = Math.max(layout.seatWidth, MIN_LIFTED_SIZE.width);
  const seatHeight = Math.max(layout.seatHeight, MIN_LIFTED_SIZE.height);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: tileCenter.get().x - viewportOrigin.get().x - seatWidth / 2 },
      { translateY: tileCenter.get().y - viewportOrigin.get().y - seatHeight / 2 },
    ],
  }));
  // The tile rises above the finger, which would otherwise hide the name and the target.
  const liftStyle = useAnimatedStyle(() => {
    const isLifted = touch.get() !== null;
    return {
      transform: [
        { translateY: withTiming(isLifted ? -seatHeight / 2 : 0, LIFT_TIMING) },
        { scale: withTiming(isLifted ? 1.08 : 1, LIFT_TIMING) },
        { rotate: withTiming(isLifted ? "4deg" : "0deg", LIFT_TIMING) },
      ],
    };
  });
  return (
    <Animated.View aria-hidden style={[styles.overlay, positionStyle]}>
      <Animated.View testID="lifted-tile" style={liftStyle}>
        <DraggedStudentFace
          students={students}
          dragStore={dragStore}
          shape={getSeatShape({ ...layout, seatWidth, seatHeight })}
        />
      </Animated.View>
    </Animated.View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { position: "absolute", top: 0, left: 0, pointerEvents: "none" },
  target: { borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.primaryTint },
  lifted: { borderColor: colors.borderStrong, boxShadow: `0 10px 24px ${colors.shadow}, 0 2px 6px ${colors.shadow}` },
}));
