import { StyleSheet, View } from "react-native";

import { spacing } from "../theme";
import { Button } from "./Button";
import { IconSquare } from "./IconSquare";
import { Text } from "./Text";

export function EmptyState({ icon, tone, title, message, actionLabel, actionIcon, onAction, style, children }) {
  return (
    <View style={[styles.container, style]}>
      <IconSquare icon={icon} tone={tone} size={64} />
      <View style={styles.texts}>
        <Text role="heading" aria-level={2} variant="headerTitle" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {children}
      {actionLabel && <Button label={actionLabel} icon={actionIcon} onPress={onAction} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  texts: { width: "100%", maxWidth: 340, gap: spacing.sm },
  action: { minWidth: 160, maxWidth: "100%" },
});
