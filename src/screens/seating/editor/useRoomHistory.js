import { useState } from "react";

import { useSnackbar } from "../../../components";
import { areRoomsEqual, retainStudents } from "../../../domain/seating";
import { useEditActions } from "../../../hooks/useEditActions";
import { useStableCallback } from "../../../hooks/useStableCallback";
import { createPlanPayload } from "../planPayload";

/**
 * Saves each change of the plan's room at once, and keeps the previous rooms for undo. changeRoom(transformRoom)
 * transforms the latest room, which can be newer than the rendered one.
 */
export function useRoomHistory(plan, students) {
  const { savePlan } = useEditActions();
  const { showError } = useSnackbar();
  const [previousRooms, setPreviousRooms] = useState([]);
  const canUndo = previousRooms.length > 0;

  function saveRoom(nextRoom, nextPreviousRooms) {
    // A previous room can seat a student who has left the course since.
    const studentIds = students.map((student) => student.id);
    const { rows, cols, seats } = retainStudents(nextRoom, studentIds);
    setPreviousRooms(nextPreviousRooms);
    savePlan({ ...createPlanPayload(plan), id: plan.id, rows, cols, seats }).catch((error) => {
      setPreviousRooms(previousRooms);
      showError(error);
    });
  }

  const changeRoom = useStableCallback((transformRoom) => {
    const nextRoom = transformRoom(plan);
    if (!areRoomsEqual(plan, nextRoom)) saveRoom(nextRoom, [...previousRooms, plan]);
  });

  const undoChange = useStableCallback(() => {
    if (canUndo) saveRoom(previousRooms.at(-1), previousRooms.slice(0, -1));
  });

  return { changeRoom, undoChange, canUndo };
}
