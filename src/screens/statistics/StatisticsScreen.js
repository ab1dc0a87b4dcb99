import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { EmptyState, Screen, ScrollContent, SelectField, TabHeader } from "../../components";
import {
  AVERAGE_SOURCE,
  excludeFlaggedRecords,
  findDefaultSource,
  hasGrades,
  REPORT_GRADE_SOURCE,
} from "../../domain/statistics";
import { useGradebooks } from "../../hooks/useGradebooks";
import { useLayout } from "../../hooks/useLayout";
import { useTerms } from "../../hooks/useTerms";
import { useTranslation } from "../../i18n";
import { spacing } from "../../theme";
import { openSignIn } from "../courses/navigation";
import { CourseStatistics } from "./CourseStatistics";

const MIN_PICKER_WIDTH = 140;
const MAX_HALF_WIDTH_NAME_LENGTH = 15;

function listSourceOptions({ columns }, t) {
  return [
    ...columns.map((column) => ({ value: column.id, label: column.title })),
    ...(columns.length > 0 ? [{ value: AVERAGE_SOURCE, label: t("statistics.average") }] : []),
    { value: REPORT_GRADE_SOURCE, label: t("statistics.reportGrade") },
  ];
}

function StatisticsContent({ gradebooks, termGradebooks }) {
  const { t } = useTranslation();
  const { fontScale, isTablet } = useLayout();
  const [chosenCourseId, setChosenCourseId] = useState(null);
  const [chosenSource, setChosenSource] = useState(null);

  const gradebook =
    termGradebooks.find(({ course }) => course.id === chosenCourseId) ??
    termGradebooks.find(hasGrades) ??
    termGradebooks[0];
  const sourceOptions = listSourceOptions(gradebook, t);
  const findOption = (source) => sourceOptions.find((option) => option.value === source);
  const sourceOption = findOption(chosenSource) ?? findOption(findDefaultSource(gradebook));
  // Courses of one subject differ only at the end of their names, which half a phone's width would truncate.
  const isStacked = !isTablet && gradebook.course.name.length > MAX_HALF_WIDTH_NAME_LENGTH;
  const pickerStyle = [styles.picker, { minWidth: isStacked ? "100%" : MIN_PICKER_WIDTH * fontScale }];

  return (
    <>
      <View style={styles.pickers}>
        <SelectField
          variant="filter"
          label={t("statistics.course")}
          options={termGradebooks.map(({ course }) => ({ value: course.id, label: course.name }))}
          value={gradebook.course.id}
          onChange={setChosenCourseId}
          style={pickerStyle}
        />
        <SelectField
          variant="filter"
          label={t("statistics.column")}
          options={sourceOptions}
          value={sourceOption.value}
          onChange={setChosenSource}
          style={pickerStyle}
        />
      </View>
      <CourseStatistics
        gradebook={gradebook}
        gradebooks={gradebooks}
        source={sourceOption.value}
        sourceName={sourceOption.label}
      />
    </>
  );
}

export function StatisticsScreen() {
  const { t, formatTerm } = useTranslation();
  const { selectedTerm } = useTerms();
  const gradebooks = useGradebooks()
    .filter(({ course }) => course.subject !== null && !course.isFlagged)
    .map(excludeFlaggedRecords);
  const termGradebooks = gradebooks.filter(({ course }) => course.termId === selectedTerm?.id);

  return (
    <Screen>
      <TabHeader title={t("statistics.title")} subtitle={selectedTerm && formatTerm(selectedTerm)} />
      <ScrollContent maxWidth="100%">
        {termGradebooks.length > 0 ? (
          <StatisticsContent gradebooks={gradebooks} termGradebooks={termGradebooks} />
        ) : (
          <EmptyState
            icon="pie-chart-outline"
            title={t("statistics.noCourses.title")}
            message={t("statistics.noCourses.message")}
            actionLabel={t("courses.empty.action")}
            actionIcon="sync-outline"
            onAction={openSignIn}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pickers: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  picker: { flex: 1 },
});
