import { RejectionError } from "./apiErrors";

// These rules mirror the server's and import none of the app's, so that a fault in the app's validation shows in tests.
const GRADE_PATTERNS = { grades1to6: /^([1-5][+-]?|6)$/, points0to15: /^(\d|1[0-5])$/ };

const isString = (value) => typeof value === "string";
const isDate = (value) => /^\d{4}-\d\d-\d\d$/.test(value) && new Date(value).toJSON()?.startsWith(value);
const isOneToTwelve = (value) => Number.isInteger(value) && value >= 1 && value <= 12;
const limitText = (maxLength) => (value) => isString(value) && !value.includes("\0") && [...value].length <= maxLength;

function areSeatsValid(seats, { rows, cols }) {
  if (!Array.isArray(seats) || seats.length !== rows * cols) {
    return false;
  }
  const occupiedSeats = seats.filter((seat) => seat.studentId !== null);
  return (
    seats.every((seat, index) => seat.row === Math.floor(index / cols) && seat.col === index % cols) &&
    occupiedSeats.every((seat) => seat.active) &&
    new Set(occupiedSeats.map((seat) => seat.studentId)).size === occupiedSeats.length
  );
}

const STUDENT_FIELD_RULES = { courseId: isString, studentId: isString };

const FIELD_RULES = {
  partialGrade: { value: limitText(20) },
  reportGrade: { value: limitText(20) },
  absence: {
    ...STUDENT_FIELD_RULES,
    date: isDate,
    hours: isOneToTwelve,
    excused: (value) => typeof value === "boolean",
    note: limitText(200),
  },
  warning: { ...STUDENT_FIELD_RULES, grade: limitText(20), date: isDate, reason: limitText(500) },
  seatingPlan: {
    courseId: isString,
    name: (value) => value !== "" && limitText(80)(value),
    rows: isOneToTwelve,
    cols: isOneToTwelve,
    seats: areSeatsValid,
    sharedFrom: (value) => value === null || limitText(200)(value),
  },
  planShare: { status: (value) => value === "accepted" || value === "declined" },
};

/** Returns the known fields of the change's payload in a fixed order, or null for a delete. */
export function parsePayload({ entity, op, payload }) {
  if (op === "delete") {
    return null;
  }
  const fields = Object.entries(FIELD_RULES[entity]).map(([fieldName, isValid]) => {
    if (payload === null || !isValid(payload[fieldName], payload)) {
      throw new RejectionError("invalid_value", `payload.${fieldName} is not valid for entity ${entity}`);
    }
    return [fieldName, payload[fieldName]];
  });
  return Object.fromEntries(fields);
}

export function checkGradeScale(payload, gradeScale) {
  const value = payload?.value ?? payload?.grade;
  if (value !== undefined && !GRADE_PATTERNS[gradeScale].test(value)) {
    throw new RejectionError("invalid_grade", `value "${value}" is not valid for gradeScale ${gradeScale}`);
  }
}
