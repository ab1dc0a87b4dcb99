import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { StatTile, StatTileRow } from "../../components";
import { formatAverage } from "../../domain/grades";
import { listResults, REPORT_GRADE_SOURCE, summarizeResults } from "../../domain/statistics";
import { useLayout } from "../../hooks/useLayout";
import { useTranslation } from "../../i18n";
import { spacing } from "../../theme";
import { openCourseSegment } from "../courses/navigation";
import { DistributionCard } from "./DistributionCard";
import { ResultsSheet } from "./ResultsSheet";
import { TrendCard } from "./TrendCard";

export function CourseStatistics({ gradebook, gradebooks, source, sourceName }) {
  const { t, locale } = useTranslation();
  const { isWide } = useLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { course } = gradebook;
  const results = listResults(gradebook, source);
  const summary = summarizeResults(results, course.gradeScale);

  function openGradeEntry() {
    openCourseSegment(course.id, source === REPORT_GRADE_SOURCE ? "reportGrades" : "partialGrades");
  }

  const tiles = (
    <>
      <StatTile label={t("statistics.mean")} value={formatAverage(summary.mean, locale) || "–"} />
      <StatTile label={t("statistics.missing")} value={summary.missingCount} />
      <StatTile
        label={t("statistics.failing")}
        value={summary.failingCount}
        valueColor={summary.failingCount > 0 ? "failing" : "text"}
      />
    </>
  );

  return (
    <>
      <View style={[styles.summary, isWide && styles.summaryRow]}>
        {isWide ? <View style={styles.tileColumn}>{tiles}</View> : <StatTileRow>{tiles}</StatTileRow>}
        <DistributionCard
          summary={summary}
          gradeScale={course.gradeScale}
          onShowStudents={() => setIsSheetOpen(true)}
          onEnterGrades={openGradeEntry}
          style={isWide && styles.distribution}
        />
      </View>
      <TrendCard gradebook={gradebook} gradebooks={gradebooks} />
      {isSheetOpen && (
        <ResultsSheet course={course} sourceName={sourceName} results={results} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  summaryRow: { flexDirection: "row" },
  tileColumn: { flex: 1, gap: spacing.md },
  distribution: { flex: 3 },
});
