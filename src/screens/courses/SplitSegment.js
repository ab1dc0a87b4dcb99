import { View } from "react-native";

import { useLayout } from "../../hooks/useLayout";
import { createThemedStyles } from "../../theme";

const MIN_SPLIT_WIDTH = 720;

/** Whether a segment of this `width` has room for two panes. */
export function useIsSplit(width) {
  const { isTablet, fontScale } = useLayout();
  return isTablet && width >= MIN_SPLIT_WIDTH * Math.max(fontScale, 1);
}

/** Two panes that scroll independently. */
export function SplitSegment({ left, right, leftWidth = "50%" }) {
  const styles = useStyles();
  return (
    <View style={styles.panes}>
      <View style={[styles.left, { width: leftWidth }]}>{left}</View>
      <View style={styles.right}>{right}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: "row" },
  left: { borderRightWidth: 1, borderColor: colors.border },
  right: { flex: 1 },
}));
