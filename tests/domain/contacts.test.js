import { createContactUrl } from "../../src/domain/contacts";

test.each([
  ["030 23125 100", "tel:03023125100"],
  ["(030) 23125-100", "tel:03023125100"],
  ["030/23125100", "tel:03023125100"],
  ["+49 (0)30 23125 100", "tel:+493023125100"],
  ["030 23125100 (from 14:00)", "tel:03023125100"],
  ["030 23125100, 030 23125101", "tel:03023125100"],
  ["unknown", null],
])("the phone number %j has the URL %j", (value, expectedUrl) => {
  expect(createContactUrl({ kind: "phone", value })).toBe(expectedUrl);
});

test("an email address cannot add a header to the mail", () => {
  const url = createContactUrl({ kind: "email", value: "mia@mail.example?subject=Hi" });

  expect(url).toBe("mailto:mia@mail.example%3Fsubject%3DHi");
});

test("a guardian's name has no URL", () => {
  expect(createContactUrl({ kind: "guardian", value: "Sabine Keller" })).toBeNull();
});
