import { memo } from "react";
import { View } from "react-native";

import { useColumnCells } from "../../../hooks/useColumnCells";
import { GradeCell } from "../GradeCell";

export const GridColumn = memo(function GridColumn({
  students,
  column,
  gradeScale,
  selectedStudentId,
  isReadOnly,
  metrics,
  onSelect,
}) {
  const cells = useColumnCells(column, students);
  return (
    <View style={{ width: metrics.columnWidth, height: students.length * metrics.rowHeight }}>
      {students.map((student, index) => (
        <GradeCell
          key={student.id}
          student={student}
          column={column}
          cell={cells[index]}
          gradeScale={gradeScale}
          isSelected={student.id === selectedStudentId}
          isReadOnly={isReadOnly || student.isFlagged}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
});
