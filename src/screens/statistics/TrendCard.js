import { useState } from "react";

import { SegmentedControl, Text } from "../../components";
import { ChartNote } from "../../components/charts/ChartNote";
import { GradeLineChart } from "../../components/charts/GradeLineChart";
import { listColumnMeans, listTermMeans } from "../../domain/statistics";
import { useLayout } from "../../hooks/useLayout";
import { useTerms } from "../../hooks/useTerms";
import { useTranslation } from "../../i18n";
import { spacing } from "../../theme";
import { ChartCard } from "./ChartCard";

const AXES = ["columns", "terms"];
const AXIS_CONTROL_WIDTH = 160;
const TABLET_CHART_HEIGHT = { landscape: 210, portrait: 380 };

export function TrendCard({ gradebook, gradebooks }) {
  const { t, formatTerm } = useTranslation();
  const { terms } = useTerms();
  const { fontScale, isTablet, isLandscape } = useLayout();
  const [chosenAxis, setChosenAxis] = useState(null);
  const axis = chosenAxis ?? (gradebook.columns.length > 0 ? "columns" : "terms");
  const title = t("statistics.trend.title");
  const options = AXES.map((value) => ({ value, label: t(`statistics.trend.${value}`) }));
  const points =
    axis === "columns"
      ? listColumnMeans(gradebook).map(({ column, hundredths }) => ({ label: column.title, hundredths }))
      : listTermMeans(gradebook, gradebooks, terms).map(({ term, hundredths }) => ({
          label: formatTerm(term),
          hundredths,
        }));
  const controlStyle = {
    width: AXIS_CONTROL_WIDTH * Math.max(fontScale, 1),
    maxWidth: "100%",
    marginRight: -spacing.sm,
  };
  const hasSingleTerm = axis === "terms" && points.length === 1 && points[0].hundredths !== null;

  return (
    <ChartCard
      title={title}
      action={
        <SegmentedControl label={title} options={options} value={axis} onChange={setChosenAxis} style={controlStyle} />
      }
    >
      {points.length > 0 ? (
        <GradeLineChart
          key={`${gradebook.course.id}:${axis}`}
          title={title}
          points={points}
          gradeScale={gradebook.course.gradeScale}
          height={isTablet ? TABLET_CHART_HEIGHT[isLandscape ? "landscape" : "portrait"] : undefined}
        />
      ) : (
        <ChartNote icon="grid-outline" message={t("grades.noColumns.title")} />
      )}
      {hasSingleTerm && (
        <Text variant="metadata" color="textSubtle">
          {t("statistics.trend.singleTerm")}
        </Text>
      )}
    </ChartCard>
  );
}
