import { StyleSheet, View } from "react-native";

import { formatAverage } from "../../domain/grades";
import { formatFullName } from "../../domain/names";
import { useTranslation } from "../../i18n";
import { TableText } from "./TableText";

/** The cell of a grade summary. children show its numbers, above the caveats; a dash replaces them without an average. */
export function SummaryCell({ student, summary, style, children }) {
  const { t, locale } = useTranslation();
  const hasAverage = summary.average !== null;
  const summaryText = hasAverage
    ? t("grades.summaryLabel", { average: formatAverage(summary.average, locale), suggestion: summary.suggestion })
    : t("grades.noAverage");
  const caveatTexts = summary.caveats.map((caveat) => t(`grades.caveats.${caveat}`));

  return (
    <View
      accessible
      role="group"
      aria-label={[formatFullName(student), summaryText, ...caveatTexts].join(", ")}
      style={[styles.cell, style]}
    >
      {hasAverage ? children : <TableText color="textSecondary">–</TableText>}
      {caveatTexts.map((caveatText) => (
        <TableText key={caveatText} variant="label" weight="regular" color="textSecondary" style={styles.caveat}>
          {caveatText}
        </TableText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "baseline",
    justifyContent: "center",
    columnGap: 6,
  },
  caveat: { width: "100%", textAlign: "center", lineHeight: 14 },
});
