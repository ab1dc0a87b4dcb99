import { useMemo, useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import Animated, { useAnimatedScrollHandler, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { useLayout } from "../../../hooks/useLayout";
import { getTableScale } from "../TableText";
import { isLongTitle } from "./columnTitles";
import { GridBackground } from "./GridBackground";
import { GridHeader } from "./GridHeader";
import { calculateGridMetrics } from "./gridMetrics";
import { GridRow } from "./GridRow";
import { GridRowCells } from "./GridRowCells";
import { useGridAxis } from "./useGridAxis";

// The course title, the tabs and the column titles above the first row.
const HEADERS_HEIGHT = 148;
const OVERSCAN_ROW_COUNT = 5;
const OVERSCAN_COLUMN_COUNT = 2;

/**
 * Names and averages are outside the horizontal ScrollView, and the header is outside the vertical one, so the pinned
 * parts never move. Only the rows and columns near the viewport are rendered. FlatList and FlashList do that for one
 * axis only.
 */
export function GradeGrid({ gradebook, width, selection, onSelect }) {
  const { course, students, columns, partialGrades } = gradebook;
  const { height, fontScale } = useLayout();
  const metrics = useMemo(() => {
    const hasLongTitles = columns.some(({ title }) => isLongTitle(title));
    return calculateGridMetrics({ width, columnCount: columns.length, hasLongTitles, scale: getTableScale(fontScale) });
  }, [width, columns, fontScale]);
  const { rowHeight, columnWidth } = metrics;

  // Entry moves through all rows. They stay rendered from its start, so that no key press has to mount one.
  const [hasEntryStarted, setHasEntryStarted] = useState(false);
  if (selection && !hasEntryStarted) setHasEntryStarted(true);

  const selectedRowIndex = students.findIndex((student) => student.id === selection?.studentId);
  const rowScrollRef = useRef(null);
  const rowAxis = useGridAxis({
    selection,
    index: selectedRowIndex,
    itemCount: students.length,
    itemSize: rowHeight,
    lookaheadSize: rowHeight,
    visibleCount: Math.ceil((height - HEADERS_HEIGHT) / rowHeight),
    overscanCount: hasEntryStarted ? Infinity : OVERSCAN_ROW_COUNT,
    scrollToOffset: (y) => rowScrollRef.current?.scrollTo({ y, animated: false }),
  });

  const columnScrollRef = useRef(null);
  const columnAxis = useGridAxis({
    selection,
    index: columns.findIndex((column) => column.id === selection?.columnId),
    itemCount: columns.length,
    itemSize: columnWidth,
    dimension: "width",
    visibleCount: metrics.visibleColumnCount,
    overscanCount: OVERSCAN_COLUMN_COUNT,
    scrollToOffset: (x) =>
      columnScrollRef.current?.scrollTo({ x: Math.round(x / columnWidth) * columnWidth, animated: false }),
  });

  const scrollX = useSharedValue(0);
  const reportColumnOffset = columnAxis.handleScroll;
  const handleColumnScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollX.set(contentOffset.x);
    scheduleOnRN(reportColumnOffset, contentOffset.x);
  });

  const renderedStudents = students.slice(rowAxis.start, rowAxis.end);
  const columnProps = { columns, columnStart: columnAxis.start, columnEnd: columnAxis.end, metrics };

  return (
    <View style={styles.grid}>
      <GridHeader {...columnProps} selectedColumnId={selection?.columnId} scrollX={scrollX} />
      <ScrollView
        ref={rowScrollRef}
        testID="grid-rows"
        contentContainerStyle={{ height: students.length * rowHeight }}
        scrollEventThrottle={16}
        onScroll={(event) => rowAxis.handleScroll(event.nativeEvent.contentOffset.y)}
        onLayout={rowAxis.handleLayout}
      >
        <GridBackground selectedRowIndex={selectedRowIndex} metrics={metrics} />
        {renderedStudents.map((student, index) => (
          <GridRow
            key={student.id}
            top={(rowAxis.start + index) * rowHeight}
            courseId={course.id}
            gradeScale={course.gradeScale}
            student={student}
            columns={columns}
            cells={partialGrades[student.id]}
            metrics={metrics}
          />
        ))}
        <Animated.ScrollView
          ref={columnScrollRef}
          testID="grid-columns"
          horizontal
          style={[styles.columns, { left: metrics.nameWidth, right: metrics.averageWidth }]}
          contentContainerStyle={{ width: columns.length * columnWidth, height: students.length * rowHeight }}
          snapToInterval={columnWidth}
          decelerationRate="fast"
          bounces={false}
          overScrollMode="never"
          showsHorizontalScrollIndicator={false}
          onScroll={handleColumnScroll}
          onLayout={columnAxis.handleLayout}
        >
          {renderedStudents.map((student, index) => (
            <GridRowCells
              key={student.id}
              {...columnProps}
              top={(rowAxis.start + index) * rowHeight}
              gradeScale={course.gradeScale}
              student={student}
              cells={partialGrades[student.id]}
              selectedColumnId={student.id === selection?.studentId ? selection.columnId : null}
              isReadOnly={course.isFlagged || student.isFlagged}
              onSelect={onSelect}
            />
          ))}
        </Animated.ScrollView>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  columns: { position: "absolute", top: 0, bottom: 0 },
});
