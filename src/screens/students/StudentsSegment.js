import { useState } from "react";
import { Keyboard } from "react-native";

import { EmptyState, SearchField } from "../../components";
import { formatFullName, matchesSearch } from "../../domain/names";
import { useTranslation } from "../../i18n";
import { openStudent } from "../courses/navigation";
import { SegmentList } from "../courses/SegmentList";
import { SegmentToolbar } from "../courses/SegmentToolbar";
import { StudentRow } from "./StudentRow";

export function StudentsSegment({ gradebook: { course, students } }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const hasSeveralClasses = new Set(students.map((student) => student.classLabel)).size > 1;

  function handleStudentPress(studentId) {
    Keyboard.dismiss();
    openStudent(course.id, studentId);
  }

  return (
    <>
      <SegmentToolbar>
        <SearchField label={t("students.search")} value={query} onChangeText={setQuery} />
      </SegmentToolbar>
      <SegmentList
        items={students.filter((student) => matchesSearch(formatFullName(student), query))}
        renderRow={(student) => (
          <StudentRow
            student={student}
            subtitle={hasSeveralClasses && student.classLabel && t("common.className", { name: student.classLabel })}
            onPress={() => handleStudentPress(student.id)}
          />
        )}
        ListEmptyComponent={
          <EmptyState icon="search-outline" title={t("common.noMatches")} message={t("students.noMatches")} />
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </>
  );
}
