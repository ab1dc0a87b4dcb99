import { memo } from "react";
import { ScrollView, View } from "react-native";

import { Avatar, Icon, Text, Touchable } from "../../../components";
import { compareNames } from "../../../domain/names";
import { useLayout } from "../../../hooks/useLayout";
import { useStableCallback } from "../../../hooks/useStableCallback";
import { useTranslation } from "../../../i18n";
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from "../../../theme";
import { MAX_SEAT_FONT_SCALE } from "../roomLayout";
import { describeUnseatedStudent } from "./describeSeat";
import { DraggableStudent } from "./DraggableStudent";
import { appendRecordedHours, RecordedHours } from "./RecordedHours";

const MIN_HEIGHT_FOR_TWO_ROWS = 760;
const MAX_SINGLE_ROW_COUNT = 3;

const StudentChip = memo(function StudentChip({
  student,
  isRollCall,
  isMarked,
  isDragged,
  recordedHours,
  scrollsHorizontally,
  createDragCallbacks,
  onPress,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const description = describeUnseatedStudent(student, t);
  return (
    <DraggableStudent
      studentId={isRollCall ? null : student.id}
      createDragCallbacks={createDragCallbacks}
      scrollsHorizontally={scrollsHorizontally}
      scrollsVertically={!scrollsHorizontally}
    >
      <Touchable
        role="checkbox"
        aria-checked={isMarked}
        aria-label={appendRecordedHours(description, recordedHours, t)}
        onPress={() => onPress(student.id)}
        style={[styles.chip, isMarked && (isRollCall ? styles.absent : styles.selected), isDragged && styles.dragged]}
      >
        <View style={[styles.chipContent, isDragged && styles.hidden]}>
          <Avatar student={student} size={32} />
          <Text
            variant="metadata"
            weight="semibold"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_SEAT_FONT_SCALE}
            style={styles.name}
          >
            {student.seatName}
          </Text>
          <RecordedHours hourCount={recordedHours} />
          {isMarked && isRollCall && <Icon name="close-circle" size={18} color="failing" />}
        </View>
      </Touchable>
    </DraggableStudent>
  );
});

/** The unseated students: in rows that scroll sideways on an upright phone, and in wrapping rows elsewhere. */
export function UnseatedStudents({ students, markedIds, isRollCall = false, recordedHoursById, drag, onPress }) {
  const { height, isLandscape, isTablet } = useLayout();
  const styles = useStyles();
  const handlePress = useStableCallback((studentId) => drag.draggedStudentId === null && onPress(studentId));
  const scrollsHorizontally = !isLandscape && !isTablet;
  const hasTwoRows = scrollsHorizontally && height >= MIN_HEIGHT_FOR_TWO_ROWS && students.length > MAX_SINGLE_ROW_COUNT;
  const sortedStudents = [...students].sort((first, second) => compareNames(first.seatName, second.seatName));
  const rows = hasTwoRows
    ? [0, 1].map((row) => sortedStudents.filter((_, index) => index % 2 === row))
    : [sortedStudents];

  const renderChip = (student) => (
    <StudentChip
      key={student.id}
      student={student}
      isRollCall={isRollCall}
      isMarked={markedIds.includes(student.id)}
      isDragged={student.id === drag.draggedStudentId}
      recordedHours={recordedHoursById?.get(student.id)}
      scrollsHorizontally={scrollsHorizontally}
      createDragCallbacks={drag.createDragCallbacks}
      onPress={handlePress}
    />
  );

  return (
    <ScrollView horizontal={scrollsHorizontally} showsHorizontalScrollIndicator={false}>
      <View style={styles.rows}>
        {rows.map((rowStudents, rowIndex) => (
          <View key={rowIndex} style={[styles.row, !scrollsHorizontally && styles.wrapped]}>
            {rowStudents.map(renderChip)}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  rows: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  row: { flexDirection: "row", gap: spacing.sm },
  wrapped: { flexWrap: "wrap" },
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
    paddingLeft: 5,
    paddingRight: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  chipContent: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  name: { maxWidth: 180 },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
    boxShadow: `inset 0 0 0 1px ${colors.primary}`,
  },
  absent: { borderColor: colors.failing, backgroundColor: colors.errorTint },
  dragged: { borderStyle: "dashed", borderColor: colors.borderStrong },
  hidden: { opacity: 0 },
}));
