import { useMemo, useState } from "react";

import { listStudentsWithoutReportGrade } from "../../domain/gradeSummary";
import { useEditActions } from "../../hooks/useEditActions";
import { useLayout } from "../../hooks/useLayout";
import { useTranslation } from "../../i18n";
import { SegmentToolbar } from "../courses/SegmentToolbar";
import { TermLockBanner } from "../courses/TermLockBanner";
import { GradeEntryLayout } from "./entry/GradeEntryLayout";
import { useGradeEntry } from "./entry/useGradeEntry";
import { ReportGradeActions } from "./report/ReportGradeActions";
import { ReportGradeTable } from "./report/ReportGradeTable";
import { StatusLegend } from "./StatusLegend";

// Below this window height, at normal text size, the actions would leave too few rows beside an open keypad.
const MIN_HEIGHT_FOR_ACTIONS = 700;

/** With initialFilter "missing", it starts with only the students who have no report grade. */
export function ReportGradesSegment({ gradebook, width, initialFilter }) {
  const { t } = useTranslation();
  const { height, fontScale, isTablet } = useLayout();
  const { course, students, reportGrades } = gradebook;
  const { setReportGrades } = useEditActions();
  const isReadOnly = course.isFlagged || !course.gradeEntryOpen;
  const column = useMemo(
    () => ({
      id: "reportGrade",
      title: t("grades.report.title"),
      pluralTitle: t("courses.segments.reportGrades"),
      isTransferable: true,
    }),
    [t],
  );

  const missingIds = listStudentsWithoutReportGrade(gradebook).map((student) => student.id);
  // The filter keeps the students from when it was switched on, so that no row disappears during entry.
  const [filteredIds, setFilteredIds] = useState(
    initialFilter === "missing" && missingIds.length > 0 ? missingIds : null,
  );
  const isFiltered = filteredIds !== null && !isReadOnly;
  const visibleStudents = isFiltered ? students.filter((student) => filteredIds.includes(student.id)) : students;

  const entry = useGradeEntry({
    students: visibleStudents,
    columns: [column],
    isReadOnly,
    getCell: ({ studentId }) => reportGrades[studentId],
    storeEdit: ({ studentId, value }) => setReportGrades(course.id, [{ studentId, value }]),
  });
  const isShortWindow = !isTablet && height < MIN_HEIGHT_FOR_ACTIONS * fontScale;
  const hasActions = !isReadOnly && !(isShortWindow && entry.selection);

  function renderTable(tableWidth) {
    return (
      <>
        <TermLockBanner course={course} />
        {hasActions && (
          <SegmentToolbar>
            <ReportGradeActions
              gradebook={gradebook}
              missingCount={missingIds.length}
              isFiltered={isFiltered}
              onToggleFilter={() => setFilteredIds(isFiltered ? null : missingIds)}
              onApplySuggestions={entry.closeKeypad}
            />
          </SegmentToolbar>
        )}
        <ReportGradeTable
          gradebook={gradebook}
          students={visibleStudents}
          column={column}
          width={tableWidth}
          entry={entry}
          isReadOnly={isReadOnly}
        />
        <StatusLegend listCells={() => Object.values(reportGrades)} entry={entry} />
      </>
    );
  }

  return (
    <GradeEntryLayout
      entry={entry}
      gradebook={gradebook}
      width={width}
      isReadOnly={isReadOnly}
      renderTable={renderTable}
    />
  );
}
