import { StyleSheet, View } from "react-native";

import { Card, Text } from "../../components";
import { MIN_TOUCH_SIZE, spacing } from "../../theme";

export function ChartCard({ title, action, style, children }) {
  return (
    <Card style={[styles.card, style]}>
      <View style={styles.header}>
        <Text role="heading" aria-level={2} variant="rowTitle" style={styles.title}>
          {title}
        </Text>
        {action}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.sm },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    marginRight: -spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.sm },
});
