// A calendar date is "YYYY-MM-DD" in the device's time zone. It is never derived through UTC.

export const MINUTE_MS = 60 * 1000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

function padNumber(number, digitCount) {
  return String(number).padStart(digitCount, "0");
}

export function formatCalendarDate(date) {
  return `${padNumber(date.getFullYear(), 4)}-${padNumber(date.getMonth() + 1, 2)}-${padNumber(date.getDate(), 2)}`;
}

/** Noon of the calendar date in local time, which exists on days with a daylight saving change too. */
export function parseCalendarDate(calendarDate) {
  const [year, month, day] = calendarDate.split("-").map(Number);
  return new Date(year, month - 1, day, 12);
}

export function getTodayDate() {
  return formatCalendarDate(new Date());
}

export function isCalendarDate(text) {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && formatCalendarDate(parseCalendarDate(text)) === text;
}
