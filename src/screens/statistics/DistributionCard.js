import { View } from "react-native";

import { Button, Text } from "../../components";
import { ChartNote } from "../../components/charts/ChartNote";
import { GradePieChart } from "../../components/charts/GradePieChart";
import { divideHalfUp } from "../../domain/grades";
import { useLayout } from "../../hooks/useLayout";
import { useTranslation } from "../../i18n";
import { createThemedStyles, radii, spacing } from "../../theme";
import { BandSwatch } from "./BandSwatch";
import { ChartCard } from "./ChartCard";
import { useBands } from "./useBands";

const MIN_TABLE_WIDTH = 150;
const MAX_TABLE_WIDTH = { phone: 240, tablet: 440 };
const MAX_TABLE_WIDTH_SCALE = 1.8;
const PIE_RADIUS = { smallPhone: 58, phone: 70, tablet: 100 };
const SMALL_PHONE_WIDTH_LIMIT = 380;
const NAME_WIDTH = 76;
const COUNT_WIDTH = 24;
const PERCENTAGE_WIDTH = 42;

function getPieRadius({ width, isTablet }) {
  if (isTablet) return PIE_RADIUS.tablet;
  return width < SMALL_PHONE_WIDTH_LIMIT ? PIE_RADIUS.smallPhone : PIE_RADIUS.phone;
}

function BandBar({ color, fraction }) {
  const styles = useStyles();
  return (
    <View style={styles.barTrack}>
      <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: color }]} />
    </View>
  );
}

function BandRow({ band, gradeCount }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale, isTablet } = useLayout();
  const { name, color, count } = band;
  const percentage = t("statistics.percentage", { percentage: divideHalfUp(count * 100, gradeCount) });
  const variant = isTablet ? "body" : "metadata";
  return (
    <View
      accessible
      role="listitem"
      aria-label={`${name}: ${t("courses.studentCount", { count })}, ${percentage}`}
      style={[styles.row, isTablet && styles.tabletRow]}
    >
      <BandSwatch color={color} />
      <Text variant={variant} style={isTablet ? { minWidth: NAME_WIDTH * fontScale } : styles.name}>
        {name}
      </Text>
      {isTablet && <BandBar color={color} fraction={count / gradeCount} />}
      <Text
        variant={variant}
        weight="semibold"
        color={count > 0 ? "text" : "textSubtle"}
        align="right"
        isTabular
        style={isTablet && { minWidth: COUNT_WIDTH * fontScale }}
      >
        {count}
      </Text>
      <Text
        variant="metadata"
        color="textSubtle"
        align="right"
        isTabular
        style={{ minWidth: PERCENTAGE_WIDTH * fontScale }}
      >
        {percentage}
      </Text>
    </View>
  );
}

export function DistributionCard({ summary, gradeScale, onShowStudents, onEnterGrades, style }) {
  const { t } = useTranslation();
  const layout = useLayout();
  const styles = useStyles();
  const bands = useBands(gradeScale).map((band, index) => ({ ...band, count: summary.bandCounts[index] }));
  const title = t("statistics.distribution.title");
  const hasGrades = summary.gradeCount > 0;
  const tableWidths = {
    minWidth: MIN_TABLE_WIDTH * Math.min(layout.fontScale, MAX_TABLE_WIDTH_SCALE),
    maxWidth: MAX_TABLE_WIDTH[layout.isTablet ? "tablet" : "phone"] * layout.fontScale,
  };
  const action = (
    <Button
      variant="text"
      isCompact
      label={t(hasGrades ? "statistics.distribution.showStudents" : "statistics.distribution.enterGrades")}
      onPress={hasGrades ? onShowStudents : onEnterGrades}
      style={styles.action}
    />
  );

  return (
    <ChartCard title={title} action={action} style={style}>
      {hasGrades ? (
        <View style={styles.chartRow}>
          <GradePieChart title={title} bands={bands} radius={getPieRadius(layout)} />
          <View role="list" style={[styles.table, tableWidths]}>
            {bands.map((band) => (
              <BandRow key={band.name} band={band} gradeCount={summary.gradeCount} />
            ))}
          </View>
        </View>
      ) : (
        <ChartNote icon="pie-chart-outline" message={t("statistics.distribution.noGrades")} />
      )}
      {summary.codeCount > 0 && (
        <Text variant="metadata" color="textSubtle">
          {t("statistics.distribution.codeNote", { count: summary.codeCount })}
        </Text>
      )}
    </ChartCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Aligns the button's label with the card's content.
  action: { marginRight: -spacing.md },
  chartRow: {
    flexGrow: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    justifyContent: "space-evenly",
    gap: spacing.lg,
  },
  table: { flex: 1 },
  row: { minHeight: 24, flexDirection: "row", alignItems: "center", gap: 6 },
  tabletRow: { minHeight: 32, gap: spacing.sm },
  name: { flex: 1 },
  barTrack: { flex: 1, borderRadius: radii.round, backgroundColor: colors.surfaceMuted },
  bar: { height: 8, borderRadius: radii.round },
}));
