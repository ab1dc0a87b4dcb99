import { I18n } from "i18n-js";

import { formatCalendarDate, parseCalendarDate } from "../domain/dates";
import de from "./locales/de";
import en from "./locales/en";

export const TRANSLATIONS = { en, de };

const FORMAT_LOCALES = { en: "en-GB", de: "de-DE" };
const DEFAULT_RETRY_AFTER_SECONDS = 60;

/** The texts and formatters of a language. Hermes has no Intl.RelativeTimeFormat or Intl.PluralRules. */
export function createTranslator(locale) {
  const i18n = new I18n(TRANSLATIONS, { locale });
  const textsByKey = new Map();
  const formatLocale = FORMAT_LOCALES[locale];
  const timeFormat = new Intl.DateTimeFormat(formatLocale, { hour: "numeric", minute: "2-digit" });
  const dateFormats = {
    short: new Intl.DateTimeFormat(formatLocale, { day: "numeric", month: "short" }),
    medium: new Intl.DateTimeFormat(formatLocale, { day: "numeric", month: "short", year: "numeric" }),
    weekday: new Intl.DateTimeFormat(formatLocale, { weekday: "short", day: "numeric", month: "short" }),
  };

  function translateKey(key, values) {
    if (values) return i18n.t(key, values);
    // A lookup in i18n-js is too slow for every cell of a grid.
    if (!textsByKey.has(key)) textsByKey.set(key, i18n.t(key));
    return textsByKey.get(key);
  }

  function formatDate(calendarDate, dateStyle = "medium") {
    return dateFormats[dateStyle].format(parseCalendarDate(calendarDate));
  }

  function formatRelativeTime(timestamp, now = Date.now()) {
    const date = new Date(timestamp);
    const today = new Date(now);
    const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1);
    const time = timeFormat.format(date);
    if (formatCalendarDate(date) === formatCalendarDate(today)) return translateKey("common.time.today", { time });
    if (formatCalendarDate(date) === formatCalendarDate(yesterday))
      return translateKey("common.time.yesterday", { time });
    const dateFormat = date.getFullYear() === today.getFullYear() ? dateFormats.short : dateFormats.medium;
    return translateKey("common.time.earlier", { date: dateFormat.format(date), time });
  }

  function formatTerm(term) {
    return translateKey(`common.term.half${term.half}`, { schoolYear: term.schoolYear });
  }

  function formatCourseName(course) {
    return course.subject === null ? translateKey("common.className", { name: course.name }) : course.name;
  }

  function formatError(error) {
    // A newer server can send a code that this version of the app does not know.
    const code = error.code in TRANSLATIONS[locale].errors ? error.code : "internal_error";
    if (code !== "too_many_attempts") return translateKey(`errors.${code}`);
    const retryAfterSeconds = error.details.retryAfterSeconds || DEFAULT_RETRY_AFTER_SECONDS;
    return translateKey(`errors.${code}`, { count: Math.ceil(retryAfterSeconds / 60) });
  }

  return { t: translateKey, locale, formatDate, formatRelativeTime, formatTerm, formatCourseName, formatError };
}
