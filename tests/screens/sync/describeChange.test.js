import { createTranslator } from "../../../src/i18n/translator";
import { describeChange } from "../../../src/screens/sync/describeChange";

const course = { name: "Maths 9b", subject: "Maths" };
const student = { firstName: "Mia", lastName: "Keller" };
const grade = { entity: "partialGrade", course, student, column: { title: "Test 2" }, serverPayload: { value: "3" } };
const absence = { date: "2027-01-08", hours: 2, excused: false, note: "" };
const plan = { name: "Room 204", rows: 1, cols: 2, seats: [{ studentId: "mia" }, { studentId: null }] };

test.each([
  ["Mia Keller, Maths 9b, Test 2: 3 → 2−", { ...grade, payload: { value: "2-" } }],
  ["Mia Keller, Maths 9b, Test 2: 3 → blank", { ...grade, payload: null }],
  ["Mia Keller, Maths 9b, Report grade: 0", { entity: "reportGrade", course, student, payload: { value: "0" } }],
  [
    "Mia Keller, Maths 9b, Absence, 8\u00a0Jan: 2 h → 2 h excused",
    { entity: "absence", course, student, serverPayload: absence, payload: { ...absence, excused: true } },
  ],
  [
    "Mia Keller, Class 7a, Absence, 8\u00a0Jan: 2 h → deleted",
    { entity: "absence", course: { name: "7a", subject: null }, student, serverPayload: absence },
  ],
  ["Mia Keller, Maths 9b, Warning: 5", { entity: "warning", course, student, payload: { grade: "5", reason: "" } }],
  ["Room 204, Maths 9b, Seating plan: 1 seated", { entity: "seatingPlan", course, plan, payload: plan }],
  [
    "Room 204, Plan for David Okafor: offered",
    { entity: "planOffer", plan, colleague: { displayName: "David Okafor" }, payload: {} },
  ],
  ["Room 204, Shared seating plan: declined", { entity: "planShare", plan, payload: { status: "declined" } }],
  ["Conflict with the school system: decided", { entity: "lateConflict" }],
])("describes %s", (expectedSentence, item) => {
  expect(describeChange(item, createTranslator("en")).sentence).toBe(expectedSentence);
});
