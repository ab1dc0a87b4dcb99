import { StyleSheet, View } from "react-native";

import { Card, Text } from "../../../components";
import { formatAverage } from "../../../domain/grades";
import { listBandLabels, summarizeValues } from "../../../domain/statistics";
import { useTranslation } from "../../../i18n";
import { spacing, useTheme } from "../../../theme";
import { TableText } from "../TableText";

const MAX_BAR_HEIGHT = 72;
const MIN_BAR_HEIGHT = 2;

/** `values` holds one value or null per student of the column that is being entered. */
export function ColumnDistribution({ title, values, gradeScale, style }) {
  const { t, locale } = useTranslation();
  const { gradeColors } = useTheme();
  const { bandCounts, missingCount, mean } = summarizeValues(values, gradeScale);
  const highestCount = Math.max(...bandCounts, 1);
  const facts = [
    t("grades.distribution.entered", { enteredCount: values.length - missingCount, studentCount: values.length }),
    mean !== null && t("grades.distribution.mean", { mean: formatAverage(mean, locale) }),
  ];

  function renderBand(label, index) {
    const count = bandCounts[index];
    const height = Math.max((count / highestCount) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT);
    const description = `${label}: ${t("courses.studentCount", { count })}`;
    return (
      <View key={label} accessible role="img" aria-label={description} style={styles.band}>
        <TableText variant="label" color="textSubtle">
          {count}
        </TableText>
        <View style={[styles.bar, { height, backgroundColor: gradeColors[index] }]} />
        <TableText variant="label" weight="medium" color="textSecondary" adjustsFontSizeToFit>
          {label}
        </TableText>
      </View>
    );
  }

  return (
    <Card style={style}>
      <View>
        <Text variant="rowTitle">{t("grades.distribution.title", { title })}</Text>
        <Text variant="metadata" color="textSubtle">
          {facts.filter(Boolean).join(" · ")}
        </Text>
      </View>
      <View style={styles.bands}>{listBandLabels(gradeScale).map(renderBand)}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  bands: { minHeight: MAX_BAR_HEIGHT + 40, flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
  band: { flex: 1, alignItems: "center", gap: spacing.xs },
  bar: { alignSelf: "stretch", borderRadius: 6 },
});
