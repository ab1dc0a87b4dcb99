import { useLocales } from "expo-localization";
import { createContext, useContext, useMemo } from "react";

import { createTranslator, TRANSLATIONS } from "./translator";

const DEFAULT_LOCALE = "en";

const TranslationContext = createContext(createTranslator(DEFAULT_LOCALE));

export function TranslationProvider({ language, children }) {
  const systemLocale = useLocales().find(({ languageCode }) => languageCode in TRANSLATIONS)?.languageCode;
  const locale = language === "system" ? (systemLocale ?? DEFAULT_LOCALE) : language;
  const translator = useMemo(() => createTranslator(locale), [locale]);
  return <TranslationContext value={translator}>{children}</TranslationContext>;
}

export function useTranslation() {
  return useContext(TranslationContext);
}
