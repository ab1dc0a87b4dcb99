import { useState } from "react";
import { View } from "react-native";

import { Banner, Button } from "../../components";
import { useAbsenceSummaries } from "../../hooks/useAbsenceSummaries";
import { useTranslation } from "../../i18n";
import { createThemedStyles, MAX_FORM_WIDTH, spacing } from "../../theme";
import { BackButtonHandler } from "../courses/BackButtonHandler";
import { SegmentList } from "../courses/SegmentList";
import { SegmentToolbar } from "../courses/SegmentToolbar";
import { AbsenceTotalRow } from "./AbsenceTotalRow";
import { useAbsentSelection } from "./useAbsentSelection";

export function AbsencesByStudent({ course, students }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const summaries = useAbsenceSummaries(course.id);
  const [expandedId, setExpandedId] = useState(null);
  const { absentIds, toggleStudent, clearSelection, openAbsenceForm } = useAbsentSelection(course.id);
  const hasAbsences = Object.values(summaries).some((summary) => summary.hours > 0);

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
          <Button label={t("common.cancel")} variant="secondary" onPress={clearSelection} />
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
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  recordButton: { maxWidth: MAX_FORM_WIDTH, flexGrow: 1, flexShrink: 1 },
}));
