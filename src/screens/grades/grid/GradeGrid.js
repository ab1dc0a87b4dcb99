import { memo, useMemo, useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import Animated, { useAnimatedScrollHandler, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useStore } from "zustand";

import { useLayout } from "../../../hooks/useLayout";
import { getTableScale } from "../TableText";
import { isLongTitle } from "./columnTitles";
import { GridBackground } from "./GridBackground";
import { GridColumn } from "./GridColumn";
import { GridHeader } from "./GridHeader";
import { calculateGridMetrics } from "./gridMetrics";
import { GridRow } from "./GridRow";
import { useGridAxis } from "./useGridAxis";

// The course title, the tabs and the column titles above the first row.
const HEADERS_HEIGHT = 148;
const OVERSCAN_ROW_COUNT = 5;
const OVERSCAN_COLUMN_COUNT = 2;

/**
 * Names and averages are outside the horizontal ScrollView, and the header is outside the vertical one, so the pinned
 * parts never move. Only the rows and columns near the viewport are rendered. FlatList and FlashList do that for one
 * axis only. Columns and averages subscribe to their own grades and selection, so a key press renders no ScrollView.
 */
export const GradeGrid = memo(function GradeGrid({
  courseId,
  gradeScale,
  students,
  columns,
  width,
  isReadOnly,
  selectionStore,
  onSelect,
}) {
  const { height, fontScale } = useLayout();
  const metrics = useMemo(() => {
    const hasLongTitles = columns.some(({ title }) => isLongTitle(title));
    return calculateGridMetrics({ width, columnCount: columns.length, hasLongTitles, scale: getTableScale(fontScale) });
  }, [width, columns, fontScale]);
  const { rowHeight, columnWidth } = metrics;
  const selectedColumnId = useStore(selectionStore, (selection) => selection?.columnId);

  // Entry moves through all rows. They stay rendered from its start, so that no key press has to mount one.
  const [hasEntryStarted, setHasEntryStarted] = useState(false);
  if (selectedColumnId && !hasEntryStarted) setHasEntryStarted(true);

  const findRowIndex = (selection) => students.findIndex((student) => student.id === selection?.studentId);
  const rowScrollRef = useRef(null);
  const rowAxis = useGridAxis({
    selectionStore,
    findIndex: findRowIndex,
    itemCount: students.length,
    itemSize: rowHeight,
    lookaheadSize: rowHeight,
    visibleCount: Math.ceil((height - HEADERS_HEIGHT) / rowHeight),
    overscanCount: hasEntryStarted ? Infinity : OVERSCAN_ROW_COUNT,
    scrollToOffset: (y) => rowScrollRef.current?.scrollTo({ y, animated: false }),
  });

  const columnScrollRef = useRef(null);
  const columnAxis = useGridAxis({
    selectionStore,
    findIndex: (selection) => columns.findIndex((column) => column.id === selection?.columnId),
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

  const { start: rowStart, end: rowEnd } = rowAxis;
  const { start: columnStart, end: columnEnd } = columnAxis;
  const renderedStudents = useMemo(() => students.slice(rowStart, rowEnd), [students, rowStart, rowEnd]);

  return (
    <View style={styles.grid}>
      <GridHeader
        columns={columns}
        columnStart={columnStart}
        columnEnd={columnEnd}
        metrics={metrics}
        selectedColumnId={selectedColumnId}
        scrollX={scrollX}
      />
      <ScrollView
        ref={rowScrollRef}
        testID="grid-rows"
        contentContainerStyle={{ height: students.length * rowHeight, paddingTop: rowStart * rowHeight }}
        scrollEventThrottle={16}
        onScroll={(event) => rowAxis.handleScroll(event.nativeEvent.contentOffset.y)}
        onLayout={rowAxis.handleLayout}
      >
        <GridBackground selectionStore={selectionStore} findRowIndex={findRowIndex} metrics={metrics} />
        {renderedStudents.map((student) => (
          <GridRow
            key={student.id}
            courseId={courseId}
            gradeScale={gradeScale}
            student={student}
            columns={columns}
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
          {columns.slice(columnStart, columnEnd).map((column, index) => (
            <GridColumn
              key={column.id}
              courseId={courseId}
              gradeScale={gradeScale}
              column={column}
              students={renderedStudents}
              rowStart={rowStart}
              metrics={metrics}
              isReadOnly={isReadOnly}
              selectionStore={selectionStore}
              onSelect={onSelect}
              style={metrics.columnStyles[columnStart + index]}
            />
          ))}
        </Animated.ScrollView>
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { flex: 1 },
  columns: { position: "absolute", top: 0, bottom: 0 },
});
