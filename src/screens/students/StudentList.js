import { useState } from "react";
import { Keyboard } from "react-native";

import { EmptyState, SearchField, Text } from "../../components";
import { formatFullName, matchesSearch } from "../../domain/names";
import { useTranslation } from "../../i18n";
import { createThemedStyles } from "../../theme";
import { SegmentList } from "../courses/SegmentList";
import { SegmentToolbar } from "../courses/SegmentToolbar";
import { StudentRow } from "./StudentRow";

/** With isPane, the details of the student with shownStudentId are shown beside the list. */
export function StudentList({ students, isPane = false, shownStudentId, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [query, setQuery] = useState("");
  const hasSeveralClasses = new Set(students.map((student) => student.classLabel)).size > 1;

  function handleStudentPress(studentId) {
    Keyboard.dismiss();
    onSelect(studentId);
  }

  function renderRow(student) {
    const isShown = student.id === shownStudentId;
    const classText = hasSeveralClasses && student.classLabel && (
      <Text variant="metadata" color="textSecondary">
        {t("common.className", { name: student.classLabel })}
      </Text>
    );
    return (
      <StudentRow
        student={student}
        subtitle={classText}
        titleColor={isShown ? "primary" : "text"}
        hasChevron={!isPane || isShown}
        aria-expanded={isPane ? isShown : undefined}
        onPress={() => handleStudentPress(student.id)}
        style={isShown && styles.shownRow}
      />
    );
  }

  return (
    <>
      <SegmentToolbar>
        <SearchField label={t("students.search")} value={query} onChangeText={setQuery} />
      </SegmentToolbar>
      <SegmentList
        items={students.filter((student) => matchesSearch(formatFullName(student), query))}
        renderRow={renderRow}
        ListEmptyComponent={
          <EmptyState icon="search-outline" title={t("common.noMatches")} message={t("students.noMatches")} />
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  shownRow: { backgroundColor: colors.primaryTint },
}));
