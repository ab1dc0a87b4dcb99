import { useState } from "react";

import { EmptyState, ScrollContent } from "../../components";
import { useTranslation } from "../../i18n";
import { createThemedStyles, spacing } from "../../theme";
import { openStudent } from "../courses/navigation";
import { SplitSegment, useIsSplit } from "../courses/SplitSegment";
import { StudentDetails } from "./StudentDetails";
import { StudentList } from "./StudentList";

const LIST_PANE_WIDTH = "38%";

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
  details: { backgroundColor: colors.page },
  detailsContent: { paddingTop: spacing.xl },
}));
