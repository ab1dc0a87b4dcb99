import { Children, Fragment } from "react";
import { View } from "react-native";

import { createThemedStyles, radii, spacing } from "../theme";

export function Card({ style, ...viewProps }) {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]} {...viewProps} />;
}

export function Divider() {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

/** Related rows in one card, divided by hairlines. */
export function RowGroup({ children, ...viewProps }) {
  const styles = useStyles();
  return (
    <View style={styles.card} {...viewProps}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** One row of a virtualized list that looks like a RowGroup. */
export function RowGroupItem({ isFirst, isLast, children }) {
  const styles = useStyles();
  return <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => {
  const surface = { overflow: "hidden", borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface };
  return {
    card: { ...surface, borderRadius: radii.card },
    padded: { gap: spacing.md, padding: spacing.lg },
    divider: { height: 1, backgroundColor: colors.border },
    item: { ...surface, borderTopWidth: 0 },
    firstItem: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
    lastItem: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  };
});
