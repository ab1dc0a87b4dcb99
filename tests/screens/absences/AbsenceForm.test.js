import { fireEvent, screen } from "@testing-library/react-native";

import { openRoute } from "../../support/renderApp";
import { runSync } from "../../support/runSync";
import { pressButton, pressControl } from "../../support/screenActions";
import { getButton, listServerPayloads, renderSegment } from "../courses/courseSteps";

const RealDate = Date;
const NEW_ABSENCE_ROUTE = "/courses/maths-9b/absence?studentIds=mia";
const ABSENCE = { studentId: "mia", date: "2026-11-06", hours: 2, note: "Overslept" };

async function renderNewAbsence(options) {
  const app = await renderSegment("absences", options);
  await openRoute(NEW_ABSENCE_ROUTE);
  return app;
}

async function renderExistingAbsence(absence = ABSENCE) {
  const app = await renderSegment("absences", { course: { absences: [absence] } });
  await pressButton("Entries of Mia Keller");
  await pressButton(/Overslept/);
  return app;
}

/** Fixes what `new Date()` returns. Jest hangs when it switches back from fake timers with the router mounted. */
function setCurrentDate(currentDate) {
  globalThis.Date = new Proxy(RealDate, {
    construct: (_, parameters) => new RealDate(...(parameters.length > 0 ? parameters : [currentDate])),
  });
}

afterEach(() => {
  globalThis.Date = RealDate;
});

test("an entry made at 00:30 local time has today's date", async () => {
  await renderSegment("absences");
  setCurrentDate(new Date(2027, 0, 12, 0, 30));

  await openRoute(NEW_ABSENCE_ROUTE);

  expect(screen.getByLabelText("Date")).toHaveDisplayValue("2027-01-12");
});

test.each([
  ["Number of hours", "Enter a whole number of hours from 1 to 12.", "13"],
  ["Note", "Shorten the note to 200 characters.", "a".repeat(201)],
])("invalid input in %s is kept and explained: %s", async (label, expectedError, text) => {
  await renderNewAbsence();
  await pressControl("radio", "Other");

  fireEvent.changeText(screen.getByLabelText(label), text);
  await pressButton("Save");

  expect(screen.getByRole("alert", { name: expectedError })).toBeOnTheScreen();
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
});

test("invalid input is also reported beside Save", async () => {
  await renderNewAbsence();

  fireEvent.changeText(screen.getByLabelText("Note"), "a".repeat(201));
  await pressButton("Save");

  expect(screen.getByText("Not saved: check the marked field.")).toBeOnTheScreen();
});

test("an entry with an uncommon number of hours opens with the input", async () => {
  await renderExistingAbsence({ ...ABSENCE, hours: 3 });

  expect(screen.getByRole("radio", { name: "Other" })).toBeChecked();
  expect(screen.getByLabelText("Number of hours")).toHaveDisplayValue("3");
});

test("a common number of hours replaces invalid input", async () => {
  await renderNewAbsence();
  await pressControl("radio", "Other");
  fireEvent.changeText(screen.getByLabelText("Number of hours"), "13");

  await pressControl("radio", "4");
  await pressButton("Save");

  expect(await screen.findByText("4 h absent · 4 h unexcused")).toBeOnTheScreen();
});

test("the form lists the entries of the chosen date, a colleague's without its note", async () => {
  const colleagueCourse = {
    id: "art-9b",
    name: "Art 9b",
    teacherIds: ["okafor"],
    absences: [{ ...ABSENCE, hours: 1 }],
  };
  await renderNewAbsence({ course: { absences: [ABSENCE] }, otherCourses: [colleagueCourse] });

  fireEvent.changeText(screen.getByLabelText("Date"), ABSENCE.date);

  expect(screen.getByText(/^Already recorded/)).toHaveTextContent(/: 2 h in Maths 9b, 1 h by a colleague$/);
});

test("an entry that is being saved is not listed as already recorded", async () => {
  await renderNewAbsence();

  fireEvent.press(getButton("Save"));

  expect(getButton("Save")).toBeDisabled();
  expect(screen.queryByText(/^Already recorded/)).toBeNull();
  await screen.findByText("Absence recorded");
});

test("a failed save is shown and keeps the input", async () => {
  const { adapters } = await renderNewAbsence();
  adapters.database.setStorageFull(true);

  fireEvent.changeText(screen.getByLabelText("Note"), "Dentist");
  await pressButton("Save");

  expect(await screen.findByRole("alert")).toHaveTextContent(/full/);
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Dentist");
});

test("going back with unsaved input asks first", async () => {
  await renderNewAbsence();
  fireEvent.changeText(screen.getByLabelText("Note"), "Dentist");

  await pressButton("Back");
  await pressButton("Keep editing");

  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Dentist");
});

test("excusing an entry updates it on the server", async () => {
  const { server } = await renderExistingAbsence();

  await pressControl("switch", "Excused");
  await pressButton("Save");
  await screen.findByText("2 h absent · all excused");
  await runSync(server);

  expect(listServerPayloads(server, "absence")).toEqual([{ ...ABSENCE, courseId: "maths-9b", excused: true }]);
});

test("a deleted entry is removed from the server", async () => {
  const { server } = await renderExistingAbsence();

  await pressButton("Delete");
  await screen.findByText("Absence deleted");
  await runSync(server);

  expect(listServerPayloads(server, "absence")).toEqual([]);
});

test("Undo restores a deleted entry and leaves nothing pending", async () => {
  await renderExistingAbsence();
  await pressButton("Delete");

  await pressButton("Undo");

  expect(screen.getByText("2 h absent · 2 h unexcused")).toBeOnTheScreen();
  expect(screen.queryByText(/pending/)).toBeNull();
});
