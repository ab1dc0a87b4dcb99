import { StyleSheet, View } from "react-native";

import { Card, Text } from "../../components";
import { useLayout } from "../../hooks/useLayout";
import { MIN_TOUCH_SIZE, spacing } from "../../theme";

// The title wraps down to this width before the action moves below it.
const MIN_TITLE_WIDTH = 120;

export function ChartCard({ title, action, style, children }) {
  const { fontScale } = useLayout();
  return (
    <Card style={[styles.card, style]}>
      <View style={styles.header}>
        <Text
          role="heading"
          aria-level={2}
          variant="rowTitle"
          style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}
        >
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
    columnGap: spacing.xs,
  },
  title: { flexGrow: 1, flexShrink: 1, paddingVertical: 2 },
});
