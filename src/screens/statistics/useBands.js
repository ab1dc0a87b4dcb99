import { listBandLabels } from "../../domain/statistics";
import { useTranslation } from "../../i18n";
import { useTheme } from "../../theme";

/** The { name, color } of the scale's six bands, best first. */
export function useBands(gradeScale) {
  const { t } = useTranslation();
  const { gradeColors } = useTheme();
  return listBandLabels(gradeScale).map((label, index) => ({
    name: t(`statistics.band.${gradeScale}`, { label }),
    color: gradeColors[index],
  }));
}
