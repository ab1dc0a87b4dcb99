import { FlashList } from "@shopify/flash-list";
import { useMemo, useRef } from "react";
import { View } from "react-native";

import { isInScope } from "../../../domain/scope";
import { useAbsenceSummaries } from "../../../hooks/useAbsenceSummaries";
import { useLayout } from "../../../hooks/useLayout";
import { useTranslation } from "../../../i18n";
import { createThemedStyles, spacing } from "../../../theme";
import { getTableScale, TableText } from "../TableText";
import { useScrollIntoView } from "../useScrollIntoView";
import { ReportGradeRow } from "./ReportGradeRow";

const MIN_WIDTH_FOR_FACT_COLUMNS = 660;

/** With hasFactColumns, the absence hours and the average have columns as wide as the suggestion's. */
function calculateTableMetrics(width, scale) {
  const hasFactColumns = width >= MIN_WIDTH_FOR_FACT_COLUMNS * scale;
  return {
    hasFactColumns,
    rowHeight: Math.round(58 * scale),
    suggestionWidth: (hasFactColumns ? 108 : 76) * scale,
    gradeWidth: 60 * scale,
    hasAvatars: width >= 375 * scale,
  };
}

function TableHeader({ metrics }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const renderTitle = (textKey, width) => (
    <TableText variant="label" color="textSubtle" align="center" style={{ width }}>
      {t(textKey)}
    </TableText>
  );

  return (
    <View style={styles.header}>
      <TableText variant="label" color="textSubtle" style={styles.studentTitle}>
        {t("grades.student")}
      </TableText>
      {metrics.hasFactColumns && renderTitle("grades.report.absenceTitle", metrics.suggestionWidth)}
      {metrics.hasFactColumns && renderTitle("grades.average", metrics.suggestionWidth)}
      {renderTitle("grades.suggestion", metrics.suggestionWidth)}
      {renderTitle("grades.report.grade", metrics.gradeWidth)}
    </View>
  );
}

/** `students` are the rows to show, and `column` describes the report grade as a column. */
export function ReportGradeTable({ gradebook, students, column, width, entry, isReadOnly }) {
  const { course, columns, partialGrades, reportGrades } = gradebook;
  const absenceSummaries = useAbsenceSummaries(course.id);
  const { fontScale } = useLayout();
  const metrics = useMemo(() => calculateTableMetrics(width, getTableScale(fontScale)), [width, fontScale]);
  const styles = useStyles();
  const listRef = useRef(null);
  const handleLayout = useScrollIntoView({
    selectionStore: entry.selectionStore,
    findIndex: (selection) => students.findIndex((student) => student.id === selection?.studentId),
    itemCount: students.length,
    itemSize: metrics.rowHeight,
    lookaheadSize: metrics.rowHeight,
    getOffset: () => listRef.current.getAbsoluteLastScrollOffset(),
    scrollToOffset: (offset) => listRef.current.scrollToOffset({ offset, animated: false }),
  });

  function renderRow({ item: student }) {
    return (
      <ReportGradeRow
        courseId={course.id}
        partialColumns={columns}
        partialCells={partialGrades[student.id]}
        absenceHours={isInScope(course, student) ? absenceSummaries[student.id].hours : null}
        metrics={metrics}
        student={student}
        column={column}
        cell={reportGrades[student.id]}
        gradeScale={course.gradeScale}
        isSelected={student.id === entry.selection?.studentId}
        isReadOnly={isReadOnly || student.isFlagged}
        onSelect={entry.selectCell}
      />
    );
  }

  return (
    <>
      <TableHeader metrics={metrics} />
      <View testID="report-grade-list" onLayout={handleLayout} style={styles.list}>
        <FlashList
          ref={listRef}
          data={students}
          keyExtractor={(student) => student.id}
          renderItem={renderRow}
          maintainVisibleContentPosition={{ disabled: true }}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: "row",
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  studentTitle: { flex: 1 },
  list: { flex: 1 },
}));
