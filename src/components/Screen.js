import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useLayout } from "../hooks/useLayout";
import { MAX_CONTENT_WIDTH, MAX_FORM_WIDTH, spacing, useTheme } from "../theme";

/** The root of a screen: keeps its children inside the safe area. background is a key of theme.colors. */
export function Screen({ background = "page", style, ...viewProps }) {
  const { colors } = useTheme();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const padding = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
  return <View style={[styles.fill, padding, { backgroundColor: colors[background] }, style]} {...viewProps} />;
}

/** A padded column that scrolls, centered on wide screens. */
export function ScrollContent({ maxWidth = MAX_CONTENT_WIDTH, contentStyle, ...scrollViewProps }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.column, styles.content, { maxWidth }, contentStyle]}
      {...scrollViewProps}
    />
  );
}

/** A screen whose fields scroll and whose footer stays above the keyboard. On a tablet the footer follows the fields. */
export function FormScreen({ header, footer, contentStyle, children, ...scrollViewProps }) {
  const { isTablet } = useLayout();
  return (
    <Screen>
      {/* Android draws edge to edge and does not resize the window, so both platforms need the padding. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        <ScrollContent maxWidth={MAX_FORM_WIDTH} contentStyle={[styles.fields, contentStyle]} {...scrollViewProps}>
          {children}
          {isTablet && footer}
        </ScrollContent>
        {!isTablet && footer && <View style={[styles.column, styles.footer]}>{footer}</View>}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: "100%", alignSelf: "center", paddingHorizontal: spacing.lg },
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.xl },
  fields: { gap: spacing.lg, paddingTop: spacing.sm },
  footer: { maxWidth: MAX_FORM_WIDTH, gap: spacing.sm, paddingVertical: spacing.md },
});
