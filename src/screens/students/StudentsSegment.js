import { useState } from "react";
import { Keyboard } from "react-native";

import { EmptyState, ScrollContent, SearchField } from "../../components";
import { formatFullName, matchesSearch } from "../../domain/names";
import { useTranslation } from "../../i18n";
import { createThemedStyles, spacing } from "../../theme";
import { openStudent } from "../courses/navigation";
import { SegmentList } from "../courses/SegmentList";
import { SegmentToolbar } from "../courses/SegmentToolbar";
import { SplitSegment, useIsSplit } from "../courses/SplitSegment";
import { StudentDetails } from "./StudentDetails";
import { StudentRow } from "./StudentRow";

const LIST_PANE_WIDTH = "38%";

/** With isPane, the details of the student with shownStudentId stand beside the list. */
function StudentList({ students, isPane = false, shownStudentId, onSelect }) {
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
    return (
      <StudentRow
        student={student}
        subtitle={hasSeveralClasses && student.classLabel && t("common.className", { name: student.classLabel })}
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

export function StudentsSegment({ gradebook, width }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { course, students } = gradebook;
  const isSplit = useIsSplit(width);
  const [selectedId, setSelectedId] = useState(null);
  if (!isSplit) return <StudentList students={students} onSelect={(studentId) => openStudent(course.id, studentId)} />;

  // No student is preselected, because others in the classroom can see the contacts and notes.
  const student = students.find(({ id }) => id === selectedId);
  return (
    <SplitSegment
      leftWidth={LIST_PANE_WIDTH}
      left={<StudentList students={students} isPane shownStudentId={student?.id} onSelect={setSelectedId} />}
      right={
        <ScrollContent key={student?.id} style={styles.details} contentStyle={styles.detailsContent}>
          {student ? (
            <StudentDetails gradebook={gradebook} student={student} />
          ) : (
            <EmptyState
              icon="person-outline"
              title={t("students.choose.title")}
              message={t("students.choose.message")}
            />
          )}
        </ScrollContent>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  shownRow: { backgroundColor: colors.primaryTint },
  details: { backgroundColor: colors.page },
  detailsContent: { paddingTop: spacing.xl },
}));
