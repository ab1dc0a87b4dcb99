import { isCalendarDate } from "./dates";
import { MAX_ABSENCE_HOURS, MAX_ABSENCE_NOTE_LENGTH } from "./limits";
import { countCodePoints } from "./text";

/** The number in typed text, with a decimal point or comma, or NaN for any other text. */
export function parseHours(text) {
  const numberText = text.trim().replace(",", ".");
  return /^\d+(\.\d*)?$/.test(numberText) ? Number(numberText) : NaN;
}

/** Returns an error code for each invalid field of an absence's payload. */
export function validateAbsence({ date, hours, note }) {
  const errors = {};
  if (!isCalendarDate(date)) errors.date = "date_invalid";
  if (!Number.isInteger(hours) || hours < 1 || hours > MAX_ABSENCE_HOURS) errors.hours = "hours_out_of_range";
  if (countCodePoints(note) > MAX_ABSENCE_NOTE_LENGTH) errors.note = "note_too_long";
  return errors;
}

function sumHours(absences) {
  return absences.reduce((sum, absence) => sum + absence.hours, 0);
}

/**
 * The hours of the dated entries plus `externalTotal`, the school system's difference from them. That difference is
 * negative after the office lowered a total, so both results are limited to their valid range.
 */
export function calculateAbsenceTotal(absences, externalTotal = { hours: 0, unexcusedHours: 0 }) {
  const hours = Math.max(sumHours(absences) + externalTotal.hours, 0);
  const unexcusedHours = sumHours(absences.filter((absence) => !absence.excused)) + externalTotal.unexcusedHours;
  return { hours, unexcusedHours: Math.min(Math.max(unexcusedHours, 0), hours) };
}
