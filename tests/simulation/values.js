// The simulation compares and prints records as text: a key, and a value.
export const BLANK = "blank";

export function formatKey({ entity, recordId }) {
  return `${entity} ${recordId}`;
}

/** Takes a grade or an absence, as a payload, a cell of the app or a row of PostgreSQL. */
export function formatValue(record) {
  if (record?.hours) return `${record.hours} h ${record.excused ? "excused" : "unexcused"} "${record.note}"`;
  return record?.value ?? BLANK;
}

export function getValue(valuesByKey, key) {
  return valuesByKey[key] ?? BLANK;
}

export function listChangedKeys(previousValues, nextValues) {
  const keys = Object.keys({ ...previousValues, ...nextValues });
  return keys.filter((key) => previousValues[key] !== nextValues[key]).sort();
}

/** Turns [key, record] pairs into an object of values, without the blank ones. */
export function indexValues(entries) {
  const valueEntries = entries.map(([key, record]) => [key, formatValue(record)]);
  return Object.fromEntries(valueEntries.filter(([, value]) => value !== BLANK));
}

/** A cell without columnId is a report grade. */
export function formatCellKey({ courseId, columnId, studentId }) {
  return formatKey({
    entity: columnId ? "partialGrade" : "reportGrade",
    recordId: `${columnId ?? courseId}:${studentId}`,
  });
}

export function formatAbsenceKey(absenceId) {
  return formatKey({ entity: "absence", recordId: absenceId });
}

export function formatTotalKey(studentId, measure) {
  return `${measure} of student ${studentId}`;
}

/** Sums [{ studentId, hours, unexcusedHours }] into an object of totals, without those that are 0. */
export function sumTotals(entries) {
  const totals = {};
  for (const { studentId, hours, unexcusedHours } of entries) {
    for (const [measure, addedHours] of Object.entries({ hours, unexcused_hours: unexcusedHours })) {
      const key = formatTotalKey(studentId, measure);
      if (addedHours !== 0) totals[key] = (totals[key] ?? 0) + addedHours;
    }
  }
  return totals;
}
