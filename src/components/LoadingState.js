import { ActivityIndicator, StyleSheet } from "react-native";

import { useTranslation } from "../i18n";
import { spacing, useTheme } from "../theme";

export function LoadingState() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator size="large" color={colors.primary} aria-label={t("common.loading")} style={styles.indicator} />
  );
}

const styles = StyleSheet.create({
  indicator: { flexGrow: 1, padding: spacing.xl },
});
