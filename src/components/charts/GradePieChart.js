import { View } from "react-native";
import { PieChart } from "react-native-gifted-charts";

import { useTranslation } from "../../i18n";
import { useTheme } from "../../theme";
import { Text } from "../Text";

const INNER_RADIUS_RATIO = 0.62;

/** bands is a list of { name, count, color }. title starts the text alternative. */
export function GradePieChart({ title, bands, radius }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const filledBands = bands.filter((band) => band.count > 0);
  const gradeCount = filledBands.reduce((sum, band) => sum + band.count, 0);
  const descriptions = filledBands.map(({ name, count }) => `${name}: ${t("courses.studentCount", { count })}`);

  const renderCenterLabel = () => (
    <>
      <Text variant="screenTitle" align="center" allowFontScaling={false} isTabular>
        {gradeCount}
      </Text>
      <Text variant="label" weight="regular" color="textSubtle" align="center" allowFontScaling={false}>
        {t("statistics.distribution.unit", { count: gradeCount })}
      </Text>
    </>
  );

  return (
    <View accessible role="figure" aria-label={`${title}. ${descriptions.join("; ")}`}>
      <PieChart
        donut
        data={filledBands.map(({ count, color }) => ({ value: count, color }))}
        radius={radius}
        innerRadius={Math.round(radius * INNER_RADIUS_RATIO)}
        innerCircleColor={colors.surface}
        strokeWidth={2}
        strokeColor={colors.surface}
        centerLabelComponent={renderCenterLabel}
      />
    </View>
  );
}
