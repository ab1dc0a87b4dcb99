import { View } from "react-native";

import { createThemedStyles, spacing } from "../../theme";

/** The container above a segment's list, for its controls or a banner. */
export function SegmentToolbar({ children }) {
  const styles = useStyles();
  return <View style={styles.toolbar}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  toolbar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
