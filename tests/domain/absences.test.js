import { calculateAbsenceTotal, parseHours, validateAbsence } from "../../src/domain/absences";

const ABSENCE = { studentId: "mia", date: "2027-01-08", hours: 2, excused: false, note: "" };

test.each([1, 12])("an absence of %s hours is valid", (hours) => {
  expect(validateAbsence({ ...ABSENCE, hours })).toEqual({});
});

test.each([0, 13, 1.5, NaN])("an absence of %s hours is refused", (hours) => {
  expect(validateAbsence({ ...ABSENCE, hours })).toEqual({ hours: "hours_out_of_range" });
});

test("a date that does not exist is refused", () => {
  expect(validateAbsence({ ...ABSENCE, date: "2027-02-30" })).toEqual({ date: "date_invalid" });
});

test("the note's limit counts code points", () => {
  expect(validateAbsence({ ...ABSENCE, note: "🤒".repeat(200) })).toEqual({});
  expect(validateAbsence({ ...ABSENCE, note: "a".repeat(201) })).toEqual({ note: "note_too_long" });
});

test.each([" 2 ", "02", "2,0", "2."])("the text %j means 2 hours", (text) => {
  expect(parseHours(text)).toBe(2);
});

test.each(["", "two", "1e1", "-2"])("the text %j is not a number of hours", (text) => {
  expect(parseHours(text)).toBeNaN();
});

test("a total includes the hours entered in the school system", () => {
  const absences = [ABSENCE, { ...ABSENCE, hours: 4, excused: true }];

  expect(calculateAbsenceTotal(absences, { hours: 3, unexcusedHours: 1 })).toEqual({ hours: 9, unexcusedHours: 3 });
});

test("a total is not negative after the office lowered it and the entry was deleted", () => {
  expect(calculateAbsenceTotal([], { hours: -2, unexcusedHours: -2 })).toEqual({ hours: 0, unexcusedHours: 0 });
});

test("unexcused hours never exceed the total", () => {
  expect(calculateAbsenceTotal([ABSENCE], { hours: -1, unexcusedHours: 0 })).toEqual({ hours: 1, unexcusedHours: 1 });
});
