import { useState } from "react";
import { View } from "react-native";

import { Banner, Button, Text } from "../../components";
import { useAbsenceSummaries } from "../../hooks/useAbsenceSummaries";
import { useTranslation } from "../../i18n";
import { createThemedStyles, spacing } from "../../theme";
import { BackButtonHandler } from "../courses/BackButtonHandler";
import { SegmentList } from "../courses/SegmentList";
import { SegmentToolbar } from "../courses/SegmentToolbar";
import { AbsenceTotalRow } from "./AbsenceTotalRow";

function Guidance({ isDetailed }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (isDetailed) {
    return (
      <SegmentToolbar>
        <Banner icon="calendar-outline" message={t("absences.guidance")} />
      </SegmentToolbar>
    );
  }
  return (
    <View style={styles.hint}>
      <Text variant="label" color="textSubtle">
        {t("absences.selectHint")}
      </Text>
    </View>
  );
}

/** selection comes from useAbsentSelection. isPane is true beside AbsencesByDate, which then shows the empty state. */
export function AbsencesByStudent({ course, students, selection, isPane = false }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const summaries = useAbsenceSummaries(course.id);
  const [expandedId, setExpandedId] = useState(null);
  const { absentIds, toggleStudent, clearSelection, openAbsenceForm } = selection;
  const hasAbsences = Object.values(summaries).some((summary) => summary.hours > 0);

  return (
    <>
      <SegmentList
        items={students}
        ListHeaderComponent={course.isFlagged ? null : <Guidance isDetailed={!hasAbsences && !isPane} />}
        renderRow={(student) => (
          <AbsenceTotalRow
            course={course}
            student={student}
            summary={summaries[student.id]}
            isChecked={absentIds.includes(student.id)}
            isExpanded={student.id === expandedId}
            onToggleChecked={() => toggleStudent(student.id)}
            onToggleExpanded={() => setExpandedId(student.id === expandedId ? null : student.id)}
          />
        )}
      />
      {absentIds.length > 0 && (
        <View style={styles.footer}>
          <BackButtonHandler onPress={clearSelection} />
          <Button label={t("common.cancel")} variant="secondary" onPress={clearSelection} style={styles.cancelButton} />
          <Button
            label={t("absences.record", { count: absentIds.length })}
            onPress={openAbsenceForm}
            style={styles.recordButton}
          />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hint: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  cancelButton: { flexGrow: 1 },
  recordButton: { flexGrow: 3, flexShrink: 1 },
}));
