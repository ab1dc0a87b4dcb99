import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";

import { darkTheme, lightTheme } from "./colors";

export const ThemeContext = createContext(lightTheme);

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook for the StyleSheet that defineStyles(theme) describes. Each theme's sheet is built once. */
export function createThemedStyles(defineStyles) {
  const lightStyles = StyleSheet.create(defineStyles(lightTheme));
  const darkStyles = StyleSheet.create(defineStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
