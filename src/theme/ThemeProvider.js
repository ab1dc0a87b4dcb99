import Ionicons from "@expo/vector-icons/Ionicons";
import { useMemo } from "react";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";
import { useReducedMotion } from "react-native-reanimated";

import { darkTheme, lightTheme } from "./colors";
import { createPaperTheme } from "./paperTheme";
import { ThemeContext } from "./themeContext";

const PAPER_SETTINGS = {
  icon: ({ name, color, size }) => <Ionicons name={name} color={color} size={size} aria-hidden />,
};

export function ThemeProvider({ appearance, children }) {
  const systemAppearance = useColorScheme();
  const isMotionReduced = useReducedMotion();
  const theme = (appearance === "system" ? systemAppearance : appearance) === "dark" ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => createPaperTheme(theme, isMotionReduced), [theme, isMotionReduced]);

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
        {children}
      </PaperProvider>
    </ThemeContext>
  );
}
