import { useDeferredValue, useMemo, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import Animated, { useAnimatedScrollHandler, useSharedValue } from "react-native-reanimated";

import { useLayout } from "../../../hooks/useLayout";
import { getTableScale } from "../TableText";
import { useScrollIntoView } from "../useScrollIntoView";
import { GridColumn } from "./GridColumn";
import { GridHeader } from "./GridHeader";
import { calculateGridMetrics } from "./gridMetrics";
import { GridRow } from "./GridRow";

// The course title, the tabs and the column titles above the first row.
const HEADERS_HEIGHT = 148;

/**
 * Names and averages are outside the horizontal list, and the header is outside the vertical one, so the pinned parts
 * never move. The columns are a FlatList, whose getItemLayout gives the exact offsets that the header relies on;
 * FlashList estimates the offsets of items that it has not measured.
 */
export function GradeGrid({ gradebook, width, selection, onSelect }) {
  const { course, students, columns, partialGrades } = gradebook;
  const { height, fontScale } = useLayout();
  const metrics = useMemo(
    () => calculateGridMetrics({ width, columnCount: columns.length, scale: getTableScale(fontScale) }),
    [width, columns.length, fontScale],
  );

  // The first frame has only the rows that can be on screen. The others follow in a background render.
  const rowLimit = useDeferredValue(Infinity, Math.ceil((height - HEADERS_HEIGHT) / metrics.rowHeight));
  const renderedStudents = useMemo(() => students.slice(0, rowLimit), [students, rowLimit]);

  const rowListRef = useRef(null);
  const scrollY = useRef(0);
  const handleRowListLayout = useScrollIntoView({
    selection,
    index: students.findIndex((student) => student.id === selection?.studentId),
    itemSize: metrics.rowHeight,
    lookaheadSize: metrics.rowHeight,
    getOffset: () => scrollY.current,
    scrollToOffset: (y) => rowListRef.current.scrollTo({ y, animated: false }),
  });

  const columnListRef = useRef(null);
  const scrollX = useSharedValue(0);
  const handleColumnScroll = useAnimatedScrollHandler((event) => scrollX.set(event.contentOffset.x));
  const scrollColumnsTo = (offset) => columnListRef.current?.scrollToOffset({ offset, animated: false });
  const measureColumnList = useScrollIntoView({
    selection,
    index: columns.findIndex((column) => column.id === selection?.columnId),
    itemSize: metrics.columnWidth,
    dimension: "width",
    getOffset: () => scrollX.get(),
    scrollToOffset: scrollColumnsTo,
  });

  function handleColumnListLayout(event) {
    measureColumnList(event);
    // A list that was hidden can lose its offset without a scroll event, which would put grades under the wrong title.
    scrollColumnsTo(Math.round(scrollX.get() / metrics.columnWidth) * metrics.columnWidth);
  }

  return (
    <View style={styles.grid}>
      <GridHeader columns={columns} selectedColumnId={selection?.columnId} metrics={metrics} scrollX={scrollX} />
      <ScrollView
        ref={rowListRef}
        testID="grid-rows"
        scrollEventThrottle={16}
        onScroll={(event) => (scrollY.current = event.nativeEvent.contentOffset.y)}
        onLayout={handleRowListLayout}
      >
        {renderedStudents.map((student) => (
          <GridRow
            key={student.id}
            courseId={course.id}
            gradeScale={course.gradeScale}
            student={student}
            columns={columns}
            cells={partialGrades[student.id]}
            isSelected={student.id === selection?.studentId}
            metrics={metrics}
          />
        ))}
        <View style={[styles.columns, { left: metrics.nameWidth, right: metrics.averageWidth }]}>
          <Animated.FlatList
            ref={columnListRef}
            horizontal
            data={columns}
            renderItem={({ item }) => (
              <GridColumn
                students={renderedStudents}
                column={item}
                gradeScale={course.gradeScale}
                selectedStudentId={item.id === selection?.columnId ? selection.studentId : null}
                isReadOnly={course.isFlagged || item.isFlagged}
                metrics={metrics}
                onSelect={onSelect}
              />
            )}
            getItemLayout={(_, index) => ({ index, length: metrics.columnWidth, offset: index * metrics.columnWidth })}
            initialNumToRender={metrics.visibleColumnCount}
            maxToRenderPerBatch={1}
            updateCellsBatchingPeriod={16}
            windowSize={7}
            snapToInterval={metrics.columnWidth}
            decelerationRate="fast"
            bounces={false}
            overScrollMode="never"
            showsHorizontalScrollIndicator={false}
            onScroll={handleColumnScroll}
            onLayout={handleColumnListLayout}
          />
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  columns: { position: "absolute", top: 0, bottom: 0 },
});
