import { StyleSheet, View } from "react-native";

import { useTranslation } from "../i18n";
import { spacing } from "../theme";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

export function Stepper({ label, value, min, max, onChange }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Text variant="rowTitle" style={styles.label}>
        {label}
      </Text>
      <IconButton
        icon="remove"
        isTinted
        label={t("common.decrease", { label })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text aria-live="polite" variant="headerTitle" align="center" isTabular style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="add"
        isTinted
        label={t("common.increase", { label })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  label: { flex: 1 },
  value: { minWidth: 36 },
});
