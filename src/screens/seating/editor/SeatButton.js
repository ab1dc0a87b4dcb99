import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { Touchable } from "../../../components";
import { useTranslation } from "../../../i18n";
import { getSeatOrigin } from "../roomCoordinates";
import { SeatFace } from "../SeatFace";
import { describeSeat } from "./describeSeat";
import { DraggableStudent } from "./DraggableStudent";
import { appendRecordedHours, RecordedHours } from "./RecordedHours";

function getAppearance({ mode, active, student, isMarked, isDragged }) {
  if (!active) return "off";
  if (isDragged) return "free";
  if (isMarked) return mode === "rollCall" ? "absent" : "selected";
  return student ? "occupied" : "free";
}

function Seat(props) {
  const { seatIndex, row, col, active, student, mode, layout, isMarked, isDragged, recordedHours } = props;
  const { t } = useTranslation();
  if (!active && mode !== "seats") return null;

  const { x, y } = getSeatOrigin(layout, seatIndex);
  const description = describeSeat({ row, col, active }, student, t);
  return (
    <View style={[styles.seat, { left: x, top: y }]}>
      <DraggableStudent
        studentId={mode === "students" && student ? student.id : null}
        createDragCallbacks={props.createDragCallbacks}
        scrollsHorizontally={layout.maxScrollX > 0}
        scrollsVertically={layout.maxScrollY > 0}
      >
        <Touchable
          role={mode === "seats" ? "switch" : "checkbox"}
          aria-checked={mode === "seats" ? active : isMarked}
          aria-label={appendRecordedHours(description, recordedHours, t)}
          disabled={mode === "rollCall" && !student}
          onPress={() => props.onPress(seatIndex)}
        >
          <SeatFace appearance={getAppearance(props)} student={isDragged ? null : student} layout={layout} />
          <RecordedHours hourCount={recordedHours} style={styles.recordedHours} />
        </Touchable>
      </DraggableStudent>
    </View>
  );
}

/** isMarked means selected for a move, or absent in a roll call. */
export const SeatButton = memo(Seat);

const styles = StyleSheet.create({
  seat: { position: "absolute" },
  recordedHours: { position: "absolute", top: -3, left: -2 },
});
