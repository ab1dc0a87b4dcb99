import { StyleSheet } from "react-native";

import { spacing } from "../theme";
import { Text } from "./Text";

export function SectionTitle({ children, style }) {
  return (
    <Text role="heading" aria-level={2} variant="label" color="textSubtle" style={[styles.title, style]}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.xs },
});
