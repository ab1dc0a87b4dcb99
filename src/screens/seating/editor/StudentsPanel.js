import { useState } from "react";
import { View } from "react-native";

import { Button, IconButton, Text } from "../../../components";
import { formatFullName } from "../../../domain/names";
import { countFreeSeats, listUnseatedStudents } from "../../../domain/seating";
import { useLayout } from "../../../hooks/useLayout";
import { useTranslation } from "../../../i18n";
import { createThemedStyles, radii, spacing } from "../../../theme";
import { BackButtonHandler } from "../../courses/BackButtonHandler";
import { FillSheet } from "./FillSheet";
import { PanelHeader } from "./PanelHeader";
import { UnseatedStudents } from "./UnseatedStudents";

function SelectionHeader({ student, isSeated, assignment }) {
  const { t } = useTranslation();
  const styles = useStyles();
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
      <BackButtonHandler onPress={assignment.clearSelection} />
    </PanelHeader>
  );
}

function getHintKey(room, unseatedCount) {
  if (unseatedCount === 0) return "seating.students.swapHint";
  return countFreeSeats(room) === 0 ? "seating.students.noFreeSeat" : "seating.students.hint";
}

export function StudentsPanel({ room, students, assignment, drag, onChangeRoom }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLandscape } = useLayout();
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
      {isLandscape && unseatedCount === 0 && (
        <View style={styles.dropZone}>
          <Text variant="metadata" color="textSubtle" align="center">
            {t("seating.students.dropHint")}
          </Text>
        </View>
      )}
      <UnseatedStudents
        room={room}
        students={students}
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

const useStyles = createThemedStyles(({ colors }) => ({
  action: { flexShrink: 1 },
  dropZone: {
    marginHorizontal: spacing.lg,
    padding: spacing.xl,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.borderStrong,
    borderRadius: radii.card,
  },
}));
