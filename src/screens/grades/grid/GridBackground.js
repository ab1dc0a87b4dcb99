import { View } from "react-native";
import { useStore } from "zustand";

import { createThemedStyles } from "../../../theme";

/** The tints of the average column and the selected row. As one layer behind the rows, a new selection renders no row. */
export function GridBackground({ selectionStore, findRowIndex, metrics: { rowHeight, sizeStyles } }) {
  const styles = useStyles();
  const selectedRowIndex = useStore(selectionStore, findRowIndex);
  return (
    <>
      <View style={[styles.averageColumn, sizeStyles.average]} />
      {selectedRowIndex >= 0 && (
        <View style={[styles.selectedRow, sizeStyles.row, { top: selectedRowIndex * rowHeight }]} />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  averageColumn: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    borderLeftWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  selectedRow: { position: "absolute", right: 0, left: 0, backgroundColor: colors.primaryTint },
}));
