import { useMemo, useState } from "react";

import { useSnackbar } from "../../../components";
import { areRoomsEqual, retainStudents } from "../../../domain/seating";
import { useEditActions } from "../../../hooks/useEditActions";
import { createPlanPayload } from "../planPayload";

/** The plan's room without students who left the course. Each change is saved at once and can be undone. */
export function useRoomHistory(plan, students) {
  const { savePlan } = useEditActions();
  const { showError } = useSnackbar();
  const [previousRooms, setPreviousRooms] = useState([]);
  const studentIds = useMemo(() => students.map((student) => student.id), [students]);
  const room = useMemo(() => retainStudents(plan, studentIds), [plan, studentIds]);

  function saveRoom(nextRoom, nextPreviousRooms) {
    const { rows, cols, seats } = retainStudents(nextRoom, studentIds);
    setPreviousRooms(nextPreviousRooms);
    savePlan({ ...createPlanPayload(plan), id: plan.id, rows, cols, seats }).catch((error) => {
      setPreviousRooms(previousRooms);
      showError(error);
    });
  }

  function changeRoom(nextRoom) {
    if (!areRoomsEqual(room, nextRoom)) saveRoom(nextRoom, [...previousRooms, room]);
  }

  function undoChange() {
    saveRoom(previousRooms.at(-1), previousRooms.slice(0, -1));
  }

  return { room, changeRoom, undoChange, canUndo: previousRooms.length > 0 };
}
