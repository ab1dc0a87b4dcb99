import { configureFonts, MD3DarkTheme, MD3LightTheme } from "react-native-paper";

import { darkTheme, lightTheme } from "./colors";
import { radii } from "./metrics";
import { fonts } from "./typography";

export function createPaperTheme({ isDark, colors }, isMotionReduced) {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const inverseColors = (isDark ? lightTheme : darkTheme).colors;
  return {
    ...baseTheme,
    roundness: radii.control,
    animation: { scale: isMotionReduced ? 0 : 1 },
    fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: "normal", letterSpacing: 0 } }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryTint,
      onPrimaryContainer: colors.primaryStrong,
      secondary: colors.primary,
      secondaryContainer: colors.primaryTint,
      onSecondaryContainer: colors.primaryStrong,
      background: colors.page,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.surfaceMuted,
      onSurfaceVariant: colors.textSubtle,
      inverseSurface: inverseColors.surface,
      inverseOnSurface: inverseColors.text,
      inversePrimary: inverseColors.primary,
      outline: colors.borderStrong,
      outlineVariant: colors.border,
      error: colors.failing,
      backdrop: colors.backdrop,
      elevation: {
        level0: "transparent",
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}
