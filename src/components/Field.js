import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "../hooks/useAnnouncement";
import { spacing } from "../theme";
import { Text } from "./Text";

/** The label above a form control, and its error or hint and its counter below. */
export function Field({ label, error, hint, counter, style, children }) {
  useAnnouncement(error);
  const note = error || hint;
  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && (
        <Text variant="metadata" weight="semibold" color="textSecondary">
          {label}
        </Text>
      )}
      {children}
      {Boolean(note || counter) && (
        <View style={styles.notes}>
          <Text
            role={error ? "alert" : undefined}
            variant="metadata"
            color={error ? "failing" : "textSubtle"}
            style={styles.note}
          >
            {note}
          </Text>
          {counter}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  notes: { flexDirection: "row", gap: spacing.md },
  note: { flex: 1 },
});
