import { useState } from "react";
import { AccessibilityInfo } from "react-native";

import { playLightHaptic } from "../../../components";
import { seatStudent, unseatStudent } from "../../../domain/seating";
import { useTranslation } from "../../../i18n";
import { describeSeat, describeUnseatedStudent } from "./describeSeat";

const NO_SELECTION = { studentId: null, seatIndex: null };

/** Moves students, after a drop or after two taps: a student and then a seat, or a free seat and then a student. */
export function useSeatAssignment({ room, changeRoom, studentsById }) {
  const { t } = useTranslation();
  const [selection, setSelection] = useState(NO_SELECTION);
  const clearSelection = () => setSelection(NO_SELECTION);

  function applyMove(transformRoom, announcement) {
    playLightHaptic();
    clearSelection();
    changeRoom(transformRoom);
    AccessibilityInfo.announceForAccessibility(announcement);
  }

  function moveToSeat(studentId, seatIndex) {
    const announcement = describeSeat(room.seats[seatIndex], studentsById.get(studentId), t);
    applyMove((latestRoom) => seatStudent(latestRoom, studentId, seatIndex), announcement);
  }

  function moveToUnseated(studentId) {
    const announcement = describeUnseatedStudent(studentsById.get(studentId), t);
    applyMove((latestRoom) => unseatStudent(latestRoom, studentId), announcement);
  }

  function selectStudent(studentId) {
    if (selection.seatIndex !== null) moveToSeat(studentId, selection.seatIndex);
    else setSelection(selection.studentId === studentId ? NO_SELECTION : { ...NO_SELECTION, studentId });
  }

  function selectSeat(seatIndex) {
    const occupantId = room.seats[seatIndex].studentId;
    if (selection.studentId !== null && selection.studentId !== occupantId) moveToSeat(selection.studentId, seatIndex);
    else if (occupantId !== null) selectStudent(occupantId);
    else setSelection(selection.seatIndex === seatIndex ? NO_SELECTION : { ...NO_SELECTION, seatIndex });
  }

  return { selection, selectSeat, selectStudent, clearSelection, moveToSeat, moveToUnseated };
}
