import { memo, useMemo } from "react";
import { ScrollView, View } from "react-native";

import { Avatar, Icon, Text, Touchable } from "../../../components";
import { compareNames, formatFullName } from "../../../domain/names";
import { listUnseatedStudents } from "../../../domain/seating";
import { useLayout } from "../../../hooks/useLayout";
import { useStableCallback } from "../../../hooks/useStableCallback";
import { useTranslation } from "../../../i18n";
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from "../../../theme";
import { MAX_SEAT_FONT_SCALE } from "../roomLayout";
import { describeUnseatedStudent } from "./describeSeat";
import { DraggableStudent } from "./DraggableStudent";
import { appendRecordedHours, RecordedHours } from "./RecordedHours";

const MIN_HEIGHT_FOR_TWO_ROWS = 760;
const MAX_TABLET_ROW_COUNT = 5;
const CHIPS_PER_ROW = { phone: 3, tablet: 4 };

const StudentChip = memo(function StudentChip({
  student,
  isRollCall,
  isMarked,
  recordedHours,
  scrollsHorizontally,
  showsFullName,
  dragSource,
  onPress,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const description = describeUnseatedStudent(student, t);
  return (
    <DraggableStudent
      studentId={isRollCall ? null : student.id}
      dragSource={dragSource}
      scrollsHorizontally={scrollsHorizontally}
      scrollsVertically={!scrollsHorizontally}
      borderRadius={radii.round}
      style={styles.chipFrame}
    >
      <Touchable
        role="checkbox"
        aria-checked={isMarked}
        aria-label={appendRecordedHours(description, recordedHours, t)}
        onPress={() => onPress(student.id)}
        style={[styles.chip, isMarked && (isRollCall ? styles.absent : styles.selected)]}
      >
        <Avatar student={student} size={32} />
        <Text
          variant="metadata"
          weight="semibold"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_SEAT_FONT_SCALE}
          style={[styles.name, (scrollsHorizontally || !showsFullName) && styles.limitedName]}
        >
          {showsFullName ? formatFullName(student) : student.seatName}
        </Text>
        <RecordedHours hourCount={recordedHours} />
        {isMarked && isRollCall && <Icon name="close-circle" size={18} color="failing" />}
      </Touchable>
    </DraggableStudent>
  );
});

function calculateRowCount({ height, isTablet }, chipCount) {
  if (isTablet) return Math.min(Math.ceil(chipCount / CHIPS_PER_ROW.tablet), MAX_TABLET_ROW_COUNT);
  return height >= MIN_HEIGHT_FOR_TWO_ROWS && chipCount > CHIPS_PER_ROW.phone ? 2 : 1;
}

function getArrangementStyle(layout, chipCount, styles) {
  if (layout.isLandscape) return !layout.isTablet && styles.wrappedRows;
  const rowCount = calculateRowCount(layout, chipCount);
  if (rowCount <= 1) return styles.row;
  return [styles.wrappedColumns, { height: rowCount * (MIN_TOUCH_SIZE + spacing.sm) - spacing.sm }];
}

/** The list scrolls at a right angle to the direction of the room, so that a drag towards it needs no long press. */
export function UnseatedStudents({ room, students, markedIds, isRollCall = false, recordedHoursById, drag, onPress }) {
  const { t } = useTranslation();
  const layout = useLayout();
  const styles = useStyles();
  const handlePress = useStableCallback((studentId) => !drag.isDragging() && onPress(studentId));
  const scrollsHorizontally = !layout.isLandscape;
  const sortedStudents = useMemo(
    () => [...students].sort((first, second) => compareNames(first.seatName, second.seatName)),
    [students],
  );
  const unseatedStudents = listUnseatedStudents(room, sortedStudents);

  const renderChip = (student) => (
    <StudentChip
      key={student.id}
      student={student}
      isRollCall={isRollCall}
      isMarked={markedIds.includes(student.id)}
      recordedHours={recordedHoursById?.get(student.id)}
      scrollsHorizontally={scrollsHorizontally}
      showsFullName={layout.isTablet}
      dragSource={drag.source}
      onPress={handlePress}
    />
  );

  return (
    <ScrollView
      testID="unseated-students"
      horizontal={scrollsHorizontally}
      showsHorizontalScrollIndicator={layout.isTablet}
    >
      <View style={[styles.chips, getArrangementStyle(layout, unseatedStudents.length, styles)]}>
        {/* Below the roll call's question, untitled chips would read as its answer. */}
        {isRollCall && unseatedStudents.length > 0 && (
          <View style={styles.title}>
            <Text variant="label" color="textSubtle" maxFontSizeMultiplier={MAX_SEAT_FONT_SCALE}>
              {t("seating.students.unseatedTitle")}
            </Text>
          </View>
        )}
        {unseatedStudents.map(renderChip)}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  row: { flexDirection: "row" },
  // Wrapped columns give all chips one parent, so that seating a student mounts none of the others again.
  wrappedColumns: { flexWrap: "wrap" },
  wrappedRows: { flexDirection: "row", flexWrap: "wrap" },
  title: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  chipFrame: { maxWidth: "100%" },
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: 5,
    paddingRight: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  name: { flexShrink: 1 },
  limitedName: { maxWidth: 180 },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
    boxShadow: `inset 0 0 0 1px ${colors.primary}`,
  },
  absent: { borderColor: colors.failing, backgroundColor: colors.errorTint },
}));
