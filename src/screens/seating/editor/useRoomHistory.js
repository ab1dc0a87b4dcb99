import { useState } from "react";

import { useSnackbar } from "../../../components";
import { areRoomsEqual, retainStudents } from "../../../domain/seating";
import { useEditActions } from "../../../hooks/useEditActions";
import { createPlanPayload } from "../planPayload";

/** Saves each change of the plan's room at once, and keeps the previous rooms for undo. */
export function useRoomHistory(plan, students) {
  const { savePlan } = useEditActions();
  const { showError } = useSnackbar();
  const [previousRooms, setPreviousRooms] = useState([]);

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

  function changeRoom(nextRoom) {
    if (!areRoomsEqual(plan, nextRoom)) saveRoom(nextRoom, [...previousRooms, plan]);
  }

  function undoChange() {
    saveRoom(previousRooms.at(-1), previousRooms.slice(0, -1));
  }

  return { changeRoom, undoChange, canUndo: previousRooms.length > 0 };
}
