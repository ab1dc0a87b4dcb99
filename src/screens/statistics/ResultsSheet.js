import { View } from "react-native";

import { Avatar, BottomSheet, ListRow, Text } from "../../components";
import { formatAverage, formatGrade, isFailingAverage } from "../../domain/grades";
import { formatFullName } from "../../domain/names";
import { groupResults } from "../../domain/statistics";
import { useTranslation } from "../../i18n";
import { createThemedStyles, spacing } from "../../theme";
import { openStudent } from "../courses/navigation";
import { BandSwatch } from "./BandSwatch";
import { useBands } from "./useBands";

/** The students of each band. They are in a sheet so that a teacher can show the charts to a class. */
export function ResultsSheet({ course, sourceName, results, onClose }) {
  const { t, locale } = useTranslation();
  const styles = useStyles();
  const groups = groupResults(results, course.gradeScale);
  const sections = [
    ...useBands(course.gradeScale).map((band, index) => ({ ...band, results: groups.bands[index] })),
    { name: t("statistics.specialCodes"), results: groups.codes },
    { name: t("statistics.missing"), results: groups.missing },
  ].filter((section) => section.results.length > 0);

  function handleStudentPress(studentId) {
    onClose();
    openStudent(course.id, studentId);
  }

  const renderResult = ({ student, value, hundredths }) => (
    <ListRow
      key={student.id}
      title={formatFullName(student)}
      leading={<Avatar student={student} size={32} />}
      trailing={
        <Text
          variant="rowTitle"
          color={isFailingAverage(hundredths, course.gradeScale) ? "failing" : "text"}
          isTabular
          style={course.gradeScale === "grades1to6" && styles.grade}
        >
          {formatGrade(value) || formatAverage(hundredths, locale)}
        </Text>
      }
      onPress={() => handleStudentPress(student.id)}
      style={styles.row}
    />
  );

  return (
    <BottomSheet title={sourceName} subtitle={course.name} isPadded={false} onClose={onClose}>
      {sections.map((section) => (
        <View key={section.name}>
          <View style={styles.sectionHeader}>
            {section.color && <BandSwatch color={section.color} />}
            <Text role="heading" aria-level={3} variant="label" color="textSecondary">
              {`${section.name} · ${t("courses.studentCount", { count: section.results.length })}`}
            </Text>
          </View>
          {section.results.map(renderResult)}
        </View>
      ))}
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sectionHeader: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surfaceMuted,
  },
  // Aligns the digits of grades with and without a tendency.
  grade: { minWidth: 20 },
  row: { minHeight: 48 },
}));
