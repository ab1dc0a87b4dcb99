import { Text } from "../../../components";
import { useTranslation } from "../../../i18n";
import { createThemedStyles, radii, spacing } from "../../../theme";

export function appendRecordedHours(label, hourCount, t) {
  return hourCount ? `${label}, ${t("seating.rollCall.recorded", { count: hourCount })}` : label;
}

/** The absence hours that a student already has today, so that a roll call does not enter them twice. */
export function RecordedHours({ hourCount, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!hourCount) return null;
  return (
    <Text variant="caption" color="error" allowFontScaling={false} style={[styles.badge, style]}>
      {t("absences.hours", { hours: hourCount })}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    overflow: "hidden",
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radii.badge,
    backgroundColor: colors.errorTint,
  },
}));
