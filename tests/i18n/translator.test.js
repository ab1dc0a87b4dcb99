import { AppError } from "../../src/domain/errors";
import { createTranslator } from "../../src/i18n/translator";

const NOW = new Date(2027, 0, 10, 0, 30).getTime();

test.each([
  ["en", new Date(2027, 0, 10, 0, 5), "today, 0:05"],
  ["en", new Date(2027, 0, 9, 23, 55), "yesterday, 23:55"],
  ["en", new Date(2027, 0, 8, 17, 42), "8 Jan, 17:42"],
  ["de", new Date(2026, 11, 18, 17, 42), "18. Dez. 2026, 17:42"],
])("a time is relative to the local calendar day: %s, %s", (locale, date, expectedText) => {
  expect(createTranslator(locale).formatRelativeTime(date.toISOString(), NOW)).toBe(expectedText);
});

test("the waiting time after too many attempts is rounded up to minutes", () => {
  const error = new AppError("too_many_attempts", { retryAfterSeconds: 61 });

  expect(createTranslator("en").formatError(error)).toBe("Too many failed attempts. Try again in 2 minutes.");
});

test("an error without a known code gets the general message", () => {
  const { t, formatError } = createTranslator("en");

  expect(formatError(new TypeError("student is undefined"))).toBe(t("errors.internal_error"));
});

test.each(["$& $1 $$", "%{name} {{other}}", "a.b <i>"])("the user's text %j is inserted unchanged", (name) => {
  expect(createTranslator("en").formatCourseName({ name, subject: null })).toBe(`Class ${name}`);
});
