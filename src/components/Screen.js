import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useLayout } from "../hooks/useLayout";
import { MAX_CONTENT_WIDTH, MAX_FORM_WIDTH, spacing, useTheme } from "../theme";

const MAX_PINNED_FOOTER_FONT_SCALE = 1.3;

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

/**
 * A screen whose fields scroll and whose footer is pinned above the keyboard. The footer scrolls with the fields on a
 * tablet, and where it would leave them no height: in landscape and with enlarged text.
 */
export function FormScreen({ header, footer, contentStyle, children, ...scrollViewProps }) {
  const { colors } = useTheme();
  const { isTablet, isLandscape, fontScale } = useLayout();
  const isFooterPinned = !isTablet && !isLandscape && fontScale <= MAX_PINNED_FOOTER_FONT_SCALE;
  return (
    <Screen>
      {/* Android draws edge to edge and does not resize the window, so both platforms need the padding. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header && <View style={isTablet && styles.tabletHeader}>{header}</View>}
        <ScrollContent maxWidth={MAX_FORM_WIDTH} contentStyle={[styles.fields, contentStyle]} {...scrollViewProps}>
          {children}
          {!isFooterPinned && footer}
        </ScrollContent>
        {isFooterPinned && footer && (
          <View style={[styles.footerBar, { borderColor: colors.border }]}>
            <View style={[styles.column, styles.footer]}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: "100%", alignSelf: "center", paddingHorizontal: spacing.lg },
  tabletHeader: {
    width: "100%",
    maxWidth: MAX_FORM_WIDTH + spacing.lg,
    alignSelf: "center",
    paddingVertical: spacing.lg,
    paddingRight: spacing.md,
  },
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.xl },
  fields: { gap: spacing.lg, paddingTop: spacing.sm },
  footerBar: { borderTopWidth: 1 },
  footer: { maxWidth: MAX_FORM_WIDTH, gap: spacing.sm, paddingVertical: spacing.md },
});
