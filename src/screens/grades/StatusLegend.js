import { View } from "react-native";

import { createThemedStyles, spacing } from "../../theme";
import { StatusBadge } from "../courses/StatusBadge";

/** Explains the status icons among listRecords(), the table's cells and columns, or during entry the selected cell's. */
export function StatusLegend({ listRecords, entry }) {
  const styles = useStyles();
  const describedRecords = entry.selection ? [entry.getCell(entry.selection) ?? entry.column] : listRecords();
  const statuses = [
    describedRecords.some((record) => record.hasConflict) && "conflict",
    describedRecords.some((record) => !record.isTransferable) && "notTransferable",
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
