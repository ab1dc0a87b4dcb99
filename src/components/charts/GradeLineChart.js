import { View } from "react-native";
import { LineChart } from "react-native-gifted-charts";

import { getAxisPosition, listAxisTicks } from "../../domain/gradeAxis";
import { formatAverage } from "../../domain/grades";
import { useViewSize } from "../../hooks/useViewSize";
import { useTranslation } from "../../i18n";
import { createThemedStyles, fonts, radii, spacing, typography, useTheme } from "../../theme";
import { Text } from "../Text";
import { ChartNote } from "./ChartNote";

const AXIS_LABEL_WIDTH = 22;
const MIN_POINT_SPACING = 44;
const MIN_SCROLLING_POINT_SPACING = 54;
const POINT_SIZE = 10;
const VALUE_LABEL_WIDTH = 44;
const OVERFLOW_TOP = 30;
// The library draws a value label OVERFLOW_TOP + 10 above its point. The shift moves it down to the point.
const VALUE_LABEL_SHIFT = OVERFLOW_TOP - 14;
const LABELS_HEIGHT = 60;

function Plot({ points, gradeScale, width, height }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const ticks = listAxisTicks(
    points.flatMap((point) => point.hundredths ?? []),
    gradeScale,
  );
  const plotWidth = width - AXIS_LABEL_WIDTH;
  const fitsWidth = plotWidth / points.length >= MIN_POINT_SPACING;
  const visiblePointCount = fitsWidth ? points.length : Math.floor(plotWidth / MIN_SCROLLING_POINT_SPACING);
  const pointSpacing = Math.floor(plotWidth / visiblePointCount);
  // A chart that scrolls opens at its latest value.
  const latestIndex = points.map((point) => point.hundredths !== null).lastIndexOf(true);
  const firstVisibleIndex = latestIndex + 1 - visiblePointCount;
  const data = points.map(({ label, hundredths, valueText }) => ({
    label,
    value: hundredths === null ? undefined : getAxisPosition(hundredths, ticks),
    dataPointLabelComponent: () => (
      <View>
        <Text variant="caption" allowFontScaling={false} isTabular style={styles.valueLabel}>
          {valueText}
        </Text>
      </View>
    ),
  }));

  return (
    <LineChart
      data={data}
      interpolateMissingValues={false}
      width={plotWidth}
      height={height}
      maxValue={ticks.length - 1}
      noOfSections={ticks.length - 1}
      spacing={pointSpacing}
      initialSpacing={pointSpacing / 2}
      endSpacing={pointSpacing / 2}
      showScrollIndicator
      // A whole index would put the left edge on a point, and cut its "2.65" to "65".
      scrollToIndex={firstVisibleIndex > 0 ? firstVisibleIndex + 0.5 : undefined}
      scrollAnimation={false}
      color={colors.primary}
      thickness={2}
      customDataPoint={() => <View style={styles.point} />}
      dataPointsWidth={POINT_SIZE}
      dataPointsHeight={POINT_SIZE}
      dataPointLabelWidth={VALUE_LABEL_WIDTH}
      dataPointLabelShiftY={VALUE_LABEL_SHIFT}
      overflowTop={OVERFLOW_TOP}
      rulesType="solid"
      rulesColor={colors.border}
      rulesLength={plotWidth}
      xAxisColor={colors.border}
      xAxisLength={plotWidth}
      xAxisTextNumberOfLines={2}
      xAxisLabelTextStyle={[styles.axisLabel, styles.pointLabel]}
      yAxisThickness={0}
      yAxisLabelWidth={AXIS_LABEL_WIDTH}
      yAxisLabelTexts={ticks.map((tick) => tick.label || " ")}
      yAxisTextStyle={styles.axisLabel}
      allowFontScaling={false}
    />
  );
}

/**
 * Draws better results higher on both scales. points is a list of { label, hundredths, valueText }: null hundredths
 * leave a gap, and valueText defaults to the formatted average. title starts the text alternative.
 */
export function GradeLineChart({ title, points, gradeScale, height = 126 }) {
  const { t, locale } = useTranslation();
  const styles = useStyles();
  const [size, handleLayout] = useViewSize();
  if (points.every((point) => point.hundredths === null)) {
    return <ChartNote icon="analytics-outline" message={t("statistics.trend.noGrades")} />;
  }

  const labelledPoints = points.map((point) => ({
    ...point,
    valueText: point.valueText || formatAverage(point.hundredths, locale),
  }));
  const descriptions = labelledPoints.map(
    ({ label, valueText }) => `${label}: ${valueText || t("statistics.trend.gap")}`,
  );
  return (
    <View
      accessible
      role="figure"
      aria-label={`${title}. ${descriptions.join("; ")}`}
      onLayout={handleLayout}
      style={[styles.figure, { minHeight: height + LABELS_HEIGHT }]}
    >
      {size && <Plot points={labelledPoints} gradeScale={gradeScale} width={size.width} height={height} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Unclipped, the top of the plot would take the touches of the controls above the chart.
  figure: { overflow: "hidden", marginVertical: -spacing.sm, paddingTop: spacing.lg },
  axisLabel: { ...typography.caption, fontFamily: fonts.regular, color: colors.textSubtle },
  pointLabel: { paddingHorizontal: 2, paddingTop: 4 },
  point: {
    width: POINT_SIZE,
    height: POINT_SIZE,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  valueLabel: { alignSelf: "center", paddingHorizontal: 2, borderRadius: 4, backgroundColor: colors.surface },
}));
