import { View } from "react-native";

import { createThemedStyles, radii, spacing } from "../../theme";
import { Icon } from "../Icon";
import { Text } from "../Text";

/** The placeholder of a chart that has no values. */
export function ChartNote({ icon, message }) {
  const styles = useStyles();
  return (
    <View style={styles.note}>
      <Icon name={icon} size={28} color="textSubtle" />
      <Text variant="metadata" color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  note: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.control,
    backgroundColor: colors.page,
  },
  message: { maxWidth: 280 },
}));
