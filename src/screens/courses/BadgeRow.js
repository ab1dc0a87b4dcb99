import { Children } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";

/** The badges below a row's text. It takes no space without any. */
export function BadgeRow({ children }) {
  if (Children.toArray(children).length === 0) return null;
  return <View style={styles.badges}>{children}</View>;
}

const styles = StyleSheet.create({
  badges: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs, marginVertical: spacing.xs },
});
