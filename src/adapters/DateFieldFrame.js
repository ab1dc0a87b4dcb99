import { View } from "react-native";
import { Icon, Text } from "../components";
import { useTranslation } from "../i18n";
import { createThemedStyles, radii, spacing } from "../theme";

/** The outline of a date field, with the calendar date as text. children is the platform's control. */
export function DateFieldFrame({ value, children }) {
  const { formatDate } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <Icon name="calendar-outline" size={20} color="primary" />
      <Text style={styles.dateText}>{formatDate(value)}</Text>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  dateText: { flexShrink: 1 },
}));
