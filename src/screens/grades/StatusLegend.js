import { View } from "react-native";

import { useTranslation } from "../../i18n";
import { createThemedStyles, spacing } from "../../theme";
import { StatusBadge } from "../courses/StatusBadge";

/** Explains the status icons of listCells() and `columns`, or during entry those of the selected cell. */
export function StatusLegend({ listCells, columns = [], entry }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const records = entry.selection ? [entry.getCell(entry.selection) ?? entry.column] : [...columns, ...listCells()];
  const statuses = [
    records.some((record) => record.hasConflict) && "conflict",
    records.some((record) => record.hasRejection) && "rejected",
    records.some((record) => !record.isTransferable) && "notTransferable",
  ].filter(Boolean);
  if (statuses.length === 0) return null;

  // A column's icon can be outside the viewport, and the plain label would then appear to describe the whole course.
  const untransferableColumns = entry.selection ? [] : columns.filter((column) => !column.isTransferable);
  const labelsByStatus =
    untransferableColumns.length === 0
      ? {}
      : {
          notTransferable: t("grades.untransferableColumns", {
            count: untransferableColumns.length,
            title: untransferableColumns[0].title,
          }),
        };
  return (
    <View style={styles.legend}>
      {statuses.map((status) => (
        <StatusBadge key={status} status={status} label={labelsByStatus[status]} />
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
