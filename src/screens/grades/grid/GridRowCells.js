import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { GradeCell } from "../GradeCell";

/** The scrolling part of a student's row: the cells from columnStart to columnEnd, exclusive. */
export const GridRowCells = memo(function GridRowCells({
  top,
  student,
  columns,
  columnStart,
  columnEnd,
  cells,
  gradeScale,
  selectedColumnId,
  isReadOnly,
  metrics,
  onSelect,
}) {
  return (
    <View style={[styles.row, { top, height: metrics.rowHeight }]}>
      {columns.slice(columnStart, columnEnd).map((column, index) => (
        <GradeCell
          key={column.id}
          student={student}
          column={column}
          cell={cells?.[column.id]}
          gradeScale={gradeScale}
          isSelected={column.id === selectedColumnId}
          isReadOnly={isReadOnly || column.isFlagged}
          onSelect={onSelect}
          style={metrics.columnStyles[columnStart + index]}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { position: "absolute", left: 0, right: 0 },
});
