import { calculateAverage, isBorderline, isFailingAverage, isUnweighted, suggestReportGrade } from "./grades";

/**
 * One student's average in hundredths and what follows from it. `cells` maps a column ID to its cell, and is undefined
 * for a student without grades. A flagged column no longer belongs to the course, so it does not count.
 */
export function summarizeGrades(columns, cells, gradeScale) {
  const weightedCells = columns
    .filter((column) => !column.isFlagged)
    .map(({ id, weightPercent }) => ({ value: cells?.[id]?.value ?? null, weightPercent }));
  const average = calculateAverage(weightedCells, gradeScale);
  return {
    average,
    suggestion: suggestReportGrade(average, gradeScale),
    isFailing: isFailingAverage(average, gradeScale),
    caveats: [isBorderline(average) && "borderline", isUnweighted(weightedCells, gradeScale) && "unweighted"].filter(
      Boolean,
    ),
  };
}

/** The result of summarizeGrades for a student of `gradebook`, with the student's reportGrade. */
export function summarizeStudent({ course, columns, partialGrades, reportGrades }, studentId) {
  const summary = summarizeGrades(columns, partialGrades[studentId], course.gradeScale);
  return { ...summary, reportGrade: reportGrades[studentId]?.value ?? null };
}

export function listStudentsWithoutReportGrade({ students, reportGrades }) {
  return students.filter((student) => !student.isFlagged && !reportGrades[student.id]?.value);
}

/**
 * The { studentId, value } of each empty report grade whose suggestion is neither borderline nor unweighted. A grade with
 * a conflict or rejection is left out, because an edit would supersede the teacher's own value.
 */
export function listApplicableSuggestions(gradebook) {
  return listStudentsWithoutReportGrade(gradebook).flatMap((student) => {
    const cell = gradebook.reportGrades[student.id];
    if (cell?.hasConflict || cell?.hasRejection) return [];
    const { suggestion, caveats } = summarizeStudent(gradebook, student.id);
    return suggestion === null || caveats.length > 0 ? [] : { studentId: student.id, value: suggestion };
  });
}
