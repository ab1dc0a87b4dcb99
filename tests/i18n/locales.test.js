import openApi from "../../server/openapi.json";
import { TRANSLATIONS } from "../../src/i18n/translator";

/** Codes that the app raises itself. */
const APP_ERROR_CODES = [
  "address_required",
  "address_invalid",
  "address_not_https",
  "pairing_code_required",
  "offline",
  "timeout",
  "certificate_invalid",
  "server_unreachable",
  "unexpected_response",
  "storage_full",
  "storage_failed",
  "invalid_grade",
  "invalid_value",
  "term_locked",
  "out_of_scope",
  "warning_read_only",
  "plan_limit_reached",
  "change_in_flight",
  "internal_error",
];

function listTexts(node, path = []) {
  if (typeof node === "string") return [{ key: path.join("."), text: node }];
  return Object.entries(node).flatMap(([name, child]) => listTexts(child, [...path, name]));
}

// A language may spell out a count of one.
function getPlaceholdersByKey(locale) {
  const listPlaceholders = (text) => new Set(text.match(/%\{(?!count\})\w+\}/g));
  return Object.fromEntries(listTexts(TRANSLATIONS[locale]).map(({ key, text }) => [key, listPlaceholders(text)]));
}

test("both locales have the same keys with the same placeholders", () => {
  expect(getPlaceholdersByKey("de")).toEqual(getPlaceholdersByKey("en"));
});

test("every error and rejection code of the server and the app has a message", () => {
  const { ErrorBody, ChangeResultSchema } = openApi.components.schemas;
  const rejectionCodes = ChangeResultSchema.properties.code.anyOf[0].enum;
  const expectedCodes = new Set([...ErrorBody.properties.code.enum, ...rejectionCodes, ...APP_ERROR_CODES]);

  expect(new Set(Object.keys(TRANSLATIONS.en.errors))).toEqual(expectedCodes);
});

test.each([
  "waiting for approval",
  "Sync to download your courses",
  "Sync now",
  "Not shared by school",
  "Offline – changes are kept",
  "Reapply",
  "Administrator has not set up columns",
])("the English locale contains %j", (expectedText) => {
  expect(listTexts(TRANSLATIONS.en).map(({ text }) => text)).toContainEqual(expect.stringContaining(expectedText));
});
