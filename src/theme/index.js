export { darkTheme, getToneColorNames, lightTheme, selectAccent } from "./colors";
export {
  MAX_CONTENT_WIDTH,
  MAX_FORM_WIDTH,
  MAX_SIDE_BY_SIDE_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from "./metrics";
export { createThemedStyles, useTheme } from "./themeContext";
export { ThemeProvider } from "./ThemeProvider";
export { fonts, typography } from "./typography";
