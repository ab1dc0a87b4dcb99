import { EmptyState, ScrollContent } from "../../components";
import { useEditActions } from "../../hooks/useEditActions";
import { useTranslation } from "../../i18n";
import { openSignIn } from "../courses/navigation";
import { GradeEntryLayout } from "./entry/GradeEntryLayout";
import { useGradeEntry } from "./entry/useGradeEntry";
import { GradeGrid } from "./grid/GradeGrid";
import { StatusLegend } from "./StatusLegend";

export function PartialGradesSegment({ gradebook, width }) {
  const { t } = useTranslation();
  const { course, students, columns, partialGrades } = gradebook;
  const { setPartialGrade } = useEditActions();
  const entry = useGradeEntry({
    students,
    columns,
    isReadOnly: course.isFlagged,
    getCell: ({ studentId, columnId }) => partialGrades[studentId]?.[columnId],
    storeEdit: setPartialGrade,
  });

  if (columns.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          icon="grid-outline"
          title={t("grades.noColumns.title")}
          message={t("grades.noColumns.message")}
          actionLabel={t("sync.syncNow")}
          actionIcon="sync-outline"
          onAction={openSignIn}
        />
      </ScrollContent>
    );
  }

  return (
    <GradeEntryLayout
      entry={entry}
      gradebook={gradebook}
      width={width}
      isReadOnly={course.isFlagged}
      renderTable={(tableWidth) => (
        <>
          <GradeGrid
            courseId={course.id}
            gradeScale={course.gradeScale}
            students={students}
            columns={columns}
            width={tableWidth}
            isReadOnly={course.isFlagged}
            selectionStore={entry.selectionStore}
            onSelect={entry.selectCell}
          />
          <StatusLegend
            listCells={() => Object.values(partialGrades).flatMap(Object.values)}
            columns={columns}
            entry={entry}
          />
        </>
      )}
    />
  );
}
