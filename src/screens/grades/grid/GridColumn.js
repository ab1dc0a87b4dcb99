import { memo } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { usePartialGrades } from "../../../hooks/usePartialGrades";
import { GradeCell } from "../GradeCell";

/** The cells of one column for `students`, the rendered rows. The first of them has the index rowStart. */
export const GridColumn = memo(function GridColumn({
  courseId,
  gradeScale,
  column,
  students,
  rowStart,
  metrics,
  isReadOnly,
  selectionStore,
  onSelect,
  style,
}) {
  const cells = usePartialGrades(courseId, (grades) => students.map((student) => grades[student.id]?.[column.id]));
  const selectedStudentId = useStore(selectionStore, (selection) =>
    selection?.columnId === column.id ? selection.studentId : null,
  );

  return (
    <View style={[style, { paddingTop: rowStart * metrics.rowHeight }]}>
      {students.map((student, index) => (
        <GradeCell
          key={student.id}
          student={student}
          column={column}
          cell={cells[index]}
          gradeScale={gradeScale}
          isSelected={student.id === selectedStudentId}
          isReadOnly={isReadOnly || column.isFlagged || student.isFlagged}
          onSelect={onSelect}
          style={metrics.sizeStyles.row}
        />
      ))}
    </View>
  );
});
