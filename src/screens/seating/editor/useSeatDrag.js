import { useCallback, useEffect, useRef, useState } from "react";
import { useDerivedValue, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { playLightHaptic } from "../../../components";
import { useStableCallback } from "../../../hooks/useStableCallback";
import { findSeatIndex, getSeatOrigin, isInViewport, isOverPanel } from "../roomCoordinates";
import { useRoomScroll } from "./useRoomScroll";

const DROP_DURATION_MS = 140;

function subtractPoint(point, origin) {
  "worklet";
  return { x: point.x - origin.x, y: point.y - origin.y };
}

/**
 * Drags a student over the room. The tile and the target follow the finger on the UI thread, so React renders only at
 * the lift and at the drop. `touch` and `tileCenter` are in window coordinates, `pointer` in viewport coordinates.
 */
export function useSeatDrag({ room, mode, layout, onDropOnSeat, onDropOnPanel }) {
  const [draggedStudentId, setDraggedStudentId] = useState(null);
  const viewportRef = useRef(null);
  const viewportOrigin = useSharedValue({ x: 0, y: 0 });
  const touch = useSharedValue(null);
  const tileCenter = useSharedValue({ x: 0, y: 0 });
  const pointer = useDerivedValue(() => touch.get() && subtractPoint(tileCenter.get(), viewportOrigin.get()));
  const { scrollX, scrollY, ...scrollBindings } = useRoomScroll({
    layout,
    pointer,
    isDragging: draggedStudentId !== null,
  });
  const activeFlags = room.seats.map((seat) => seat.active);

  const findTargetIndex = (point, offsetX, offsetY) => {
    "worklet";
    if (point === null || !isInViewport(layout, point)) return null;
    const seatIndex = findSeatIndex(layout, { x: point.x + offsetX, y: point.y + offsetY });
    return seatIndex !== null && activeFlags[seatIndex] ? seatIndex : null;
  };
  const targetIndex = useDerivedValue(() => findTargetIndex(pointer.get(), scrollX.get(), scrollY.get()));

  function getSeatCenter(seatIndex) {
    const { x, y } = getSeatOrigin(layout, seatIndex);
    return {
      x: viewportOrigin.get().x + x - scrollX.get() + layout.seatWidth / 2,
      y: viewportOrigin.get().y + y - scrollY.get() + layout.seatHeight / 2,
    };
  }

  function animateDrop(destination) {
    tileCenter.set(
      withTiming(destination, { duration: DROP_DURATION_MS }, (isFinished) => {
        if (isFinished) scheduleOnRN(setDraggedStudentId, null);
      }),
    );
  }

  const liftStudent = useStableCallback((studentId) => {
    viewportRef.current.measure((_x, _y, _width, _height, x, y) => viewportOrigin.set({ x, y }));
    playLightHaptic();
    setDraggedStudentId(studentId);
  });

  const dropStudent = useStableCallback(({ studentId, start }, end, isCompleted) => {
    const point = subtractPoint(end, viewportOrigin.get());
    const seatIndex = findTargetIndex(point, scrollX.get(), scrollY.get());
    if (isCompleted && seatIndex !== null) {
      onDropOnSeat(studentId, seatIndex);
      animateDrop(getSeatCenter(seatIndex));
    } else if (isCompleted && isOverPanel(layout, point)) {
      onDropOnPanel(studentId);
      animateDrop(end);
    } else {
      animateDrop(start);
    }
  });

  // A change of mode or seats during a drag can replace the gesture that would have ended it.
  const occupantsKey = room.seats.map((seat) => seat.studentId).join();
  useEffect(
    () =>
      function cancelDrag() {
        if (touch.get() === null) return;
        touch.set(null);
        setDraggedStudentId(null);
      },
    [mode, occupantsKey, touch],
  );

  const createDragCallbacks = useCallback(
    (studentId) => ({
      onStart: ({ absoluteX: x, absoluteY: y }) => {
        "worklet";
        // A second finger lifts no second tile.
        if (touch.get() !== null) return;
        tileCenter.set({ x, y });
        touch.set({ studentId, start: { x, y } });
        scheduleOnRN(liftStudent, studentId);
      },
      onUpdate: ({ absoluteX: x, absoluteY: y }) => {
        "worklet";
        if (touch.get()?.studentId === studentId) tileCenter.set({ x, y });
      },
      onEnd: ({ absoluteX: x, absoluteY: y }, isCompleted) => {
        "worklet";
        if (touch.get()?.studentId !== studentId) return;
        scheduleOnRN(dropStudent, touch.get(), { x, y }, isCompleted);
        touch.set(null);
      },
    }),
    [dropStudent, liftStudent, tileCenter, touch],
  );

  return {
    ...scrollBindings,
    viewportRef,
    viewportOrigin,
    draggedStudentId,
    touch,
    tileCenter,
    targetIndex,
    createDragCallbacks,
  };
}
