import { useState } from "react";
import { StyleSheet } from "react-native";

import { Button, IconButton } from "../../../components";
import { formatFullName } from "../../../domain/names";
import { countFreeSeats, listUnseatedStudents } from "../../../domain/seating";
import { useTranslation } from "../../../i18n";
import { FillSheet } from "./FillSheet";
import { PanelHeader } from "./PanelHeader";
import { StudentChips } from "./StudentChips";

function SelectionHeader({ student, isSeated, assignment }) {
  const { t } = useTranslation();
  return (
    <PanelHeader
      title={student ? formatFullName(student) : t("seating.seat.free")}
      hint={t(student ? "seating.students.chooseSeat" : "seating.students.chooseStudent")}
    >
      {isSeated && (
        <Button
          variant="text"
          isCompact
          label={t("seating.students.unseat")}
          onPress={() => assignment.moveToUnseated(student.id)}
          style={styles.action}
        />
      )}
      <IconButton icon="close" color="textSecondary" label={t("common.cancel")} onPress={assignment.clearSelection} />
    </PanelHeader>
  );
}

function getHintKey(room, unseatedCount) {
  if (unseatedCount === 0) return "seating.students.swapHint";
  return countFreeSeats(room) === 0 ? "seating.students.noFreeSeat" : "seating.students.hint";
}

export function StudentsPanel({ room, students, assignment, drag, onChangeRoom }) {
  const { t } = useTranslation();
  const [isFillOpen, setIsFillOpen] = useState(false);
  const { studentId, seatIndex } = assignment.selection;
  const selectedStudent = students.find((student) => student.id === studentId);
  const unseatedStudents = listUnseatedStudents(room, students);
  const unseatedCount = unseatedStudents.length;

  return (
    <>
      {selectedStudent || seatIndex !== null ? (
        <SelectionHeader
          student={selectedStudent}
          isSeated={Boolean(selectedStudent) && !unseatedStudents.includes(selectedStudent)}
          assignment={assignment}
        />
      ) : (
        <PanelHeader
          title={t(unseatedCount > 0 ? "seating.students.unseated" : "seating.students.allSeated", { unseatedCount })}
          hint={t(getHintKey(room, unseatedCount))}
        >
          <Button
            variant="text"
            isCompact
            label={t(unseatedCount > 0 ? "seating.fill.title" : "seating.fill.rearrange")}
            disabled={students.length === 0}
            onPress={() => setIsFillOpen(true)}
            style={styles.action}
          />
        </PanelHeader>
      )}
      <StudentChips
        students={unseatedStudents}
        markedIds={[studentId]}
        drag={drag}
        onPress={assignment.selectStudent}
      />
      {isFillOpen && (
        <FillSheet room={room} students={students} onChangeRoom={onChangeRoom} onClose={() => setIsFillOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  action: { flexShrink: 1 },
});
