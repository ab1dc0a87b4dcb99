import { memo, useState } from "react";
import { View } from "react-native";

import { playLightHaptic, Screen } from "../../../components";
import { toggleSeat } from "../../../domain/seating";
import { useLayout } from "../../../hooks/useLayout";
import { useStableCallback } from "../../../hooks/useStableCallback";
import { useTranslation } from "../../../i18n";
import { createThemedStyles, spacing } from "../../../theme";
import { formatSeatedCount } from "../planTexts";
import { getSeatOrigin } from "../roomCoordinates";
import { EditorHeader } from "./EditorHeader";
import { RollCallPanel } from "./RollCallPanel";
import { RoomView } from "./RoomView";
import { SeatButton } from "./SeatButton";
import { SeatsPanel } from "./SeatsPanel";
import { StudentsPanel } from "./StudentsPanel";
import { useRollCall } from "./useRollCall";
import { useRoomLayout } from "./useRoomLayout";
import { useSeatAssignment } from "./useSeatAssignment";
import { useSeatDrag } from "./useSeatDrag";

export const PlanEditor = memo(function PlanEditor({ plan, courseName, students, canUndo, changeRoom, undoChange }) {
  const { t } = useTranslation();
  const { isLandscape } = useLayout();
  const styles = useStyles();
  const [mode, setMode] = useState("students");
  const studentsById = new Map(students.map((student) => [student.id, student]));
  const assignment = useSeatAssignment({ room: plan, changeRoom, studentsById });
  const rollCall = useRollCall(plan.courseId);
  const geometry = useRoomLayout(plan, mode);
  const drag = useSeatDrag({
    room: plan,
    mode,
    layout: geometry.layout,
    onDropOnSeat: assignment.moveToSeat,
    onDropOnPanel: assignment.moveToUnseated,
  });

  const handleSeatPress = useStableCallback((seatIndex) => {
    if (drag.isDragging()) return;
    if (mode === "students") assignment.selectSeat(seatIndex);
    if (mode === "rollCall") rollCall.toggleStudent(plan.seats[seatIndex].studentId);
    if (mode === "seats") {
      playLightHaptic();
      changeRoom((room) => toggleSeat(room, seatIndex));
    }
  });

  const handleModeChange = useStableCallback((nextMode) => {
    assignment.clearSelection();
    setMode(nextMode);
  });

  const handleUndo = useStableCallback(() => {
    assignment.clearSelection();
    undoChange();
  });

  function renderSeat({ row, col, active, studentId }, seatIndex) {
    const { selection } = assignment;
    const isSelected = studentId === null ? seatIndex === selection.seatIndex : studentId === selection.studentId;
    return (
      <SeatButton
        key={`${row}:${col}`}
        seatIndex={seatIndex}
        row={row}
        col={col}
        active={active}
        student={studentsById.get(studentId)}
        mode={mode}
        {...getSeatOrigin(geometry.layout, seatIndex)}
        shape={geometry.seatShape}
        scrollsHorizontally={geometry.layout.maxScrollX > 0}
        scrollsVertically={geometry.layout.maxScrollY > 0}
        isMarked={mode === "rollCall" ? rollCall.absentIds.includes(studentId) : isSelected}
        recordedHours={mode === "rollCall" ? rollCall.recordedHoursById.get(studentId) : undefined}
        dragSource={drag.source}
        onPress={handleSeatPress}
      />
    );
  }

  return (
    <Screen background="surface">
      <EditorHeader
        plan={plan}
        subtitle={`${formatSeatedCount(plan, students, t)} · ${courseName}`}
        mode={mode}
        onChangeMode={handleModeChange}
        canUndo={canUndo}
        onUndo={handleUndo}
      />
      <View style={[styles.body, isLandscape && styles.landscapeBody]}>
        <RoomView geometry={geometry} drag={drag} students={students}>
          {plan.seats.map(renderSeat)}
        </RoomView>
        <View style={[styles.panel, isLandscape ? styles.sidePanel : styles.bottomPanel]}>
          {mode === "students" && (
            <StudentsPanel
              room={plan}
              students={students}
              assignment={assignment}
              drag={drag}
              onChangeRoom={changeRoom}
            />
          )}
          {mode === "seats" && <SeatsPanel room={plan} students={students} onChangeRoom={changeRoom} />}
          {mode === "rollCall" && <RollCallPanel room={plan} students={students} rollCall={rollCall} drag={drag} />}
        </View>
      </View>
    </Screen>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  body: { flex: 1, overflow: "hidden" },
  landscapeBody: { flexDirection: "row" },
  panel: { paddingBottom: spacing.md, borderColor: colors.border },
  bottomPanel: { maxHeight: "50%", borderTopWidth: 1 },
  sidePanel: { width: 340, maxWidth: "40%", paddingTop: spacing.xs, borderLeftWidth: 1 },
}));
