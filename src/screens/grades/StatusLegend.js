import { View } from "react-native";

import { createThemedStyles, spacing } from "../../theme";
import { StatusBadge } from "../courses/StatusBadge";

/** Explains the status icons that occur among `cells` and `columns`. */
export function StatusLegend({ cells, columns = [] }) {
  const styles = useStyles();
  const statuses = [
    cells.some((cell) => cell.hasConflict) && "conflict",
    [...columns, ...cells].some((record) => !record.isTransferable) && "notTransferable",
  ].filter(Boolean);
  if (statuses.length === 0) return null;
  return (
    <View style={styles.legend}>
      {statuses.map((status) => (
        <StatusBadge key={status} status={status} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
