import { formatCalendarDate, getTodayDate, isCalendarDate } from "../../src/domain/dates";

afterEach(() => jest.useRealTimers());

test("an entry made at 00:30 local time has today's date", () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 0, 30) });

  expect(getTodayDate()).toBe("2027-01-08");
});

test("a calendar date follows the local day where UTC is still on the day before", () => {
  const berlinDate = Object.assign(new Date("2027-01-07T23:30:00Z"), { getDate: () => 8 });

  expect(formatCalendarDate(berlinDate)).toBe("2027-01-08");
});

test.each([
  ["2028-02-29", true],
  ["2027-02-29", false],
  ["8.1.2027", false],
  [null, false],
])("isCalendarDate(%j) is %s", (text, expected) => {
  expect(isCalendarDate(text)).toBe(expected);
});
