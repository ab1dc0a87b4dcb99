import { View } from "react-native";

import { GradeCell } from "../GradeCell";

export function GridColumn({ gradebook, students, column, selection, metrics, onSelect }) {
  const { course, partialGrades } = gradebook;
  return (
    <View style={{ width: metrics.columnWidth, height: students.length * metrics.rowHeight }}>
      {students.map((student) => (
        <GradeCell
          key={student.id}
          student={student}
          column={column}
          cell={partialGrades[student.id]?.[column.id]}
          gradeScale={course.gradeScale}
          isSelected={column.id === selection?.columnId && student.id === selection.studentId}
          isReadOnly={course.isFlagged || column.isFlagged || student.isFlagged}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}
