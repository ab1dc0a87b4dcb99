import { useCallback, useEffect, useMemo, useRef, useState } from "react";
import { useDerivedValue, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { createStore } from "zustand/vanilla";

import { playLightHaptic } from "../../../components";
import { useStableCallback } from "../../../hooks/useStableCallback";
import { findSeatIndex, getSeatOrigin, isInViewport, isOverPanel } from "../roomCoordinates";
import { useRoomScroll } from "./useRoomScroll";

const DROP_DURATION_MS = 140;

function subtractPoint(point, origin) {
  "worklet";
  return { x: point.x - origin.x, y: point.y - origin.y };
}

/** The index of the active seat at `point` in viewport coordinates, or null. activeMask has a "1" per active seat. */
function findTargetIndex(layout, activeMask, point, scrollOffset) {
  "worklet";
  if (point === null || !isInViewport(layout, point)) return null;
  const seatIndex = findSeatIndex(layout, { x: point.x + scrollOffset.x, y: point.y + scrollOffset.y });
  return seatIndex !== null && activeMask[seatIndex] === "1" ? seatIndex : null;
}

/**
 * Drags a student over the room. The tile and the target follow the finger on the UI thread. The dragged student's ID is
 * in a store, so that a lift renders only its subscribers and not the editor. `touch` and `tileCenter` are in window
 * coordinates, `pointer` in viewport coordinates.
 */
export function useSeatDrag({ room, mode, layout, onDropOnSeat, onDropOnPanel }) {
  const [dragStore] = useState(() => createStore(() => ({ draggedStudentId: null })));
  const setDraggedStudentId = useStableCallback((draggedStudentId) => dragStore.setState({ draggedStudentId }));
  const viewportRef = useRef(null);
  const viewportOrigin = useSharedValue({ x: 0, y: 0 });
  const touch = useSharedValue(null);
  const tileCenter = useSharedValue({ x: 0, y: 0 });
  const pointer = useDerivedValue(() => touch.get() && subtractPoint(tileCenter.get(), viewportOrigin.get()));
  const { scrollX, scrollY, ...scrollBindings } = useRoomScroll({ layout, pointer, dragStore });

  // Unlike an array, the string stays equal across a move, so the worklet is not sent to the UI thread again.
  const activeMask = room.seats.map((seat) => Number(seat.active)).join("");
  const targetIndex = useDerivedValue(() =>
    findTargetIndex(layout, activeMask, pointer.get(), { x: scrollX.get(), y: scrollY.get() }),
  );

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
    const seatIndex = findTargetIndex(layout, activeMask, point, { x: scrollX.get(), y: scrollY.get() });
    // The animation reaches the UI thread only when this task ends, so the move is saved in the next task.
    if (isCompleted && seatIndex !== null) {
      animateDrop(getSeatCenter(seatIndex));
      setTimeout(() => onDropOnSeat(studentId, seatIndex));
    } else if (isCompleted && isOverPanel(layout, point)) {
      animateDrop(end);
      setTimeout(() => onDropOnPanel(studentId));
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
    [mode, occupantsKey, setDraggedStudentId, touch],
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

  const source = useMemo(() => ({ dragStore, createDragCallbacks }), [dragStore, createDragCallbacks]);

  return {
    ...scrollBindings,
    viewportRef,
    viewportOrigin,
    touch,
    tileCenter,
    targetIndex,
    source,
    isDragging: () => dragStore.getState().draggedStudentId !== null,
  };
}
