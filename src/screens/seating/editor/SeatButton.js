import { memo } from "react";
import { StyleSheet } from "react-native";

import { Touchable } from "../../../components";
import { useTranslation } from "../../../i18n";
import { SeatFace } from "../SeatFace";
import { describeSeat } from "./describeSeat";
import { DraggableStudent } from "./DraggableStudent";
import { appendRecordedHours, RecordedHours } from "./RecordedHours";

function getAppearance({ mode, active, student, isMarked }) {
  if (!active) return "off";
  if (isMarked) return mode === "rollCall" ? "absent" : "selected";
  return student ? "occupied" : "free";
}

function Seat(props) {
  const { seatIndex, row, col, active, student, mode, x, y, shape, isMarked, recordedHours } = props;
  const { t } = useTranslation();
  if (!active && mode !== "seats") return null;

  const description = describeSeat({ row, col, active }, student, t);
  return (
    <DraggableStudent
      studentId={mode === "students" && student ? student.id : null}
      dragSource={props.dragSource}
      scrollsHorizontally={props.scrollsHorizontally}
      scrollsVertically={props.scrollsVertically}
      borderRadius={shape.borderRadius}
      style={[styles.seat, { left: x, top: y }]}
    >
      <Touchable
        role={mode === "seats" ? "switch" : "checkbox"}
        aria-checked={mode === "seats" ? active : isMarked}
        aria-label={appendRecordedHours(description, recordedHours, t)}
        disabled={mode === "rollCall" && !student}
        onPress={() => props.onPress(seatIndex)}
      >
        <SeatFace appearance={getAppearance(props)} student={student} shape={shape} />
        <RecordedHours hourCount={recordedHours} style={styles.recordedHours} />
      </Touchable>
    </DraggableStudent>
  );
}

/** isMarked means selected for a move, or absent in a roll call. */
export const SeatButton = memo(Seat);

const styles = StyleSheet.create({
  seat: { position: "absolute" },
  recordedHours: { position: "absolute", top: -3, left: -2 },
});
