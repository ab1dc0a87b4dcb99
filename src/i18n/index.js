export { TranslationProvider, useTranslation } from "./TranslationProvider";
