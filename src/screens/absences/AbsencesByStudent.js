import { useState } from "react";
import { View } from "react-native";

import { Banner, Button, useSnackbar } from "../../components";
import { useAbsenceSummaries } from "../../hooks/useAbsenceSummaries";
import { useTranslation } from "../../i18n";
import { createThemedStyles, spacing } from "../../theme";
import { openNewAbsence } from "../courses/navigation";
import { SegmentList } from "../courses/SegmentList";
import { SegmentToolbar } from "../courses/SegmentToolbar";
import { AbsenceTotalRow } from "./AbsenceTotalRow";

export function AbsencesByStudent({ course, students }) {
  const { t } = useTranslation();
  const { hideSnackbar } = useSnackbar();
  const styles = useStyles();
  const summaries = useAbsenceSummaries(course.id);
  const [expandedId, setExpandedId] = useState(null);
  const [checkedIds, setCheckedIds] = useState([]);
  const hasAbsences = Object.values(summaries).some((summary) => summary.hours > 0);

  // The selection ends when the form has added its entries, and survives a form that was cancelled.
  const entryCount = Object.values(summaries).reduce((count, summary) => count + summary.entries.length, 0);
  const [previousEntryCount, setPreviousEntryCount] = useState(entryCount);
  if (entryCount !== previousEntryCount) {
    setPreviousEntryCount(entryCount);
    if (entryCount > previousEntryCount) setCheckedIds([]);
  }

  function toggleChecked(studentId) {
    hideSnackbar();
    setCheckedIds((ids) => (ids.includes(studentId) ? ids.filter((id) => id !== studentId) : [...ids, studentId]));
  }

  const guidance = (
    <SegmentToolbar>
      <Banner icon="calendar-outline" message={`${t("absences.empty.title")}. ${t("absences.empty.message")}`} />
    </SegmentToolbar>
  );

  return (
    <>
      <SegmentList
        items={students}
        ListHeaderComponent={hasAbsences || course.isFlagged ? null : guidance}
        renderRow={(student) => (
          <AbsenceTotalRow
            course={course}
            student={student}
            summary={summaries[student.id]}
            isChecked={checkedIds.includes(student.id)}
            isExpanded={student.id === expandedId}
            onToggleChecked={() => toggleChecked(student.id)}
            onToggleExpanded={() => setExpandedId(student.id === expandedId ? null : student.id)}
          />
        )}
      />
      {checkedIds.length > 0 && (
        <View style={styles.footer}>
          <Button label={t("common.cancel")} variant="secondary" onPress={() => setCheckedIds([])} />
          <Button
            label={t("absences.record", { count: checkedIds.length })}
            onPress={() => openNewAbsence(course.id, checkedIds)}
            style={styles.recordButton}
          />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  recordButton: { flexGrow: 1, flexShrink: 1 },
}));
