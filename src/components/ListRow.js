import { StyleSheet, View } from "react-native";

import { spacing } from "../theme";
import { Icon } from "./Icon";
import { Subtitle, Text } from "./Text";
import { Touchable } from "./Touchable";

/** With onPress the whole row is one button, so trailing must then hold no control. */
export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  onPress,
  hasChevron = Boolean(onPress),
  style,
  children,
  ...containerProps
}) {
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={[styles.row, style]} {...containerProps}>
      {leading}
      <View style={styles.texts}>
        <Text variant="rowTitle" color={titleColor}>
          {title}
        </Text>
        <Subtitle text={subtitle} />
        {children}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textSubtle" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
