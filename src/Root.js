import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { useLockStore } from "./hooks/useLockStore";
import { useSettingsStore } from "./hooks/useSettingsStore";
import { TranslationProvider } from "./i18n";
import { routeContext } from "./routeContext";
import { StoresProvider } from "./store/StoresProvider";
import { ThemeProvider } from "./theme";

const FONT_FILES = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };

SplashScreen.preventAutoHideAsync();

function App() {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isStarting = useLockStore((state) => state.status === "starting");
  const language = useSettingsStore((state) => state.language);
  const appearance = useSettingsStore((state) => state.appearance);
  // After a font error the text falls back to the system font, so that unsent changes stay accessible.
  const isReady = (areFontsLoaded || fontError !== null) && !isStarting;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <TranslationProvider language={language}>
      <ThemeProvider appearance={appearance}>
        <ExpoRoot context={routeContext} />
      </ThemeProvider>
    </TranslationProvider>
  );
}

export function Root({ adapters }) {
  return (
    <GestureHandlerRootView>
      <StoresProvider adapters={adapters}>
        <App />
      </StoresProvider>
    </GestureHandlerRootView>
  );
}
