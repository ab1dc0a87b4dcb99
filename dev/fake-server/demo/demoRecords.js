import { formatCalendarDate } from "../../../src/domain/dates";
import { listGradeValues } from "../../../src/domain/grades";

const ABSENCE_NOTES = ["", "", "Doctor's appointment", "Ill, note from parents", "Sports competition"];

/** The latest weekday that is at least dayCount days ago. */
export function getPastSchoolDay(dayCount) {
  const date = new Date();
  date.setDate(date.getDate() - dayCount);
  return [0, 6].includes(date.getDay()) ? getPastSchoolDay(dayCount + 1) : formatCalendarDate(date);
}

/** Gives each student a typical index into the scale's 16 values, best first. */
export function createLevels(random, students) {
  return Object.fromEntries(students.map(({ id }) => [id, random.drawInteger(0, 6) + random.drawInteger(1, 6)]));
}

export function createGrades(random, { studentIds, gradeScale, levels, fillRate }) {
  const values = listGradeValues(gradeScale);
  const difficulty = random.drawInteger(-1, 1);
  const gradedStudentIds = studentIds.filter(() => random.drawChance(fillRate));
  return Object.fromEntries(
    gradedStudentIds.map((studentId) => {
      const valueIndex = levels[studentId] + difficulty + random.drawInteger(-2, 2);
      return [studentId, values[Math.min(Math.max(valueIndex, 0), values.length - 1)]];
    }),
  );
}

export function removeTendencies(grades) {
  return Object.fromEntries(Object.entries(grades).map(([studentId, value]) => [studentId, value.replace(/[+-]/, "")]));
}

export function createAbsences(random, studentIds) {
  return Array.from({ length: Math.round(studentIds.length / 2) }, () => {
    const excused = random.drawChance(0.75);
    return {
      studentId: random.drawItem(studentIds),
      date: getPastSchoolDay(random.drawInteger(1, 80)),
      hours: random.drawInteger(1, 2),
      excused,
      note: excused ? random.drawItem(ABSENCE_NOTES) : "",
    };
  });
}

/** Seats the students row by row. The seats in aisleCols are switched off. */
export function createLayout(studentIds, { rows, cols, aisleCols = [] }) {
  const unseatedIds = [...studentIds];
  const createSeat = (_, col) => (aisleCols.includes(col) ? false : (unseatedIds.shift() ?? null));
  return Array.from({ length: rows }, () => Array.from({ length: cols }, createSeat));
}

/** A school year starts in August, and its second half in February. */
export function createTerm(id, monthsAgo) {
  const today = new Date();
  const shiftedDate = new Date(today.getFullYear(), today.getMonth() - monthsAgo - 7);
  const startYear = shiftedDate.getFullYear();
  const schoolYear = `${startYear}/${String(startYear + 1).slice(2)}`;
  return { id, schoolYear, half: shiftedDate.getMonth() < 6 ? 1 : 2, gradeEntryOpen: monthsAgo === 0 };
}
