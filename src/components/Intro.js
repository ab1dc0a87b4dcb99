import { StyleSheet, View } from "react-native";

import { spacing } from "../theme";
import { Text } from "./Text";

/** The centered heading of a step, such as pairing or a sync's result. children are rendered above the title. */
export function Intro({ title, message, children }) {
  return (
    <View style={styles.intro}>
      {children}
      <Text role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: "center", gap: spacing.xs, padding: spacing.sm },
  message: { maxWidth: 380 },
  title: { marginTop: spacing.md },
});
