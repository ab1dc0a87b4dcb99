import { fireEvent, screen } from "@testing-library/react-native";

import { getTodayDate } from "../../../src/domain/dates";
import { runSync } from "../../support/runSync";
import { pressButton, pressControl } from "../../support/screenActions";
import { setWindowSize, TABLET_SIZE } from "../../support/setWindowSize";
import { buildColumns, CLASS_COURSE, getButton, listServerPayloads, renderSegment } from "../courses/courseSteps";

const COURSE = { columns: buildColumns({ lena: "2", emre: "4-", mia: "5" }) };
const WARNING = { courseId: "maths-9b", studentId: "mia", grade: "5", date: "2027-01-08", reason: "Test 1 failed" };

const saveDraft = ({ actions }) => actions.saveWarning(WARNING);

async function renderNewWarning(options) {
  const app = await renderSegment("warnings", { course: COURSE, ...options });
  await pressButton(/^New warning for Mia Keller/);
  return app;
}

async function renderDraft() {
  await renderSegment("warnings", { course: COURSE, prepare: saveDraft });
  await pressButton(/Test 1 failed/);
}

test("students at risk are listed first", async () => {
  await renderSegment("warnings", { course: COURSE });

  const [firstRow] = screen.getAllByRole("button", { name: /^New warning for/ });

  expect(firstRow).toHaveAccessibleName("New warning for Mia Keller, Average 5.00");
});

test("a new warning reaches the server with the suggested grade and today's date", async () => {
  const { server } = await renderNewWarning();

  fireEvent.changeText(screen.getByLabelText("Reason"), " Test 1 failed ");
  await pressButton("Save");
  await screen.findByText("Warning saved");
  await runSync(server);

  expect(listServerPayloads(server, "warning")).toEqual([{ ...WARNING, date: getTodayDate() }]);
});

test("the subject picker offers only the teacher's own subjects of that student", async () => {
  const otherCourses = [
    CLASS_COURSE,
    { id: "physics-9b", name: "Physics 9b" },
    { id: "choir", name: "Choir", studentIds: ["lena"] },
    { id: "art-9b", name: "Art 9b", teacherIds: ["okafor"] },
  ];
  await renderNewWarning({ otherCourses });

  await pressButton("Subject: Maths 9b");

  expect(await screen.findAllByRole("radio")).toHaveLength(2);
  expect(screen.getByRole("radio", { name: "Physics 9b" })).toBeOnTheScreen();
});

test("a grade does not carry over to another subject", async () => {
  await renderNewWarning({ otherCourses: [{ id: "physics", name: "Physics", gradeScale: "points0to15" }] });

  await pressButton("Subject: Maths 9b");
  await pressControl("radio", "Physics");
  await pressButton("Save");

  expect(screen.getByRole("alert", { name: "Choose a grade on this subject’s scale." })).toBeOnTheScreen();
});

test("a reason of 501 characters is kept and explained", async () => {
  await renderNewWarning();

  fireEvent.changeText(screen.getByLabelText("Reason"), "a".repeat(501));
  await pressButton("Save");

  expect(screen.getByRole("alert", { name: "Shorten the reason to 500 characters." })).toBeOnTheScreen();
  expect(screen.getByLabelText("Reason")).toHaveDisplayValue("a".repeat(501));
});

test("a second warning for the same student and course needs a confirmation", async () => {
  await renderNewWarning({ prepare: saveDraft });

  await pressButton("Save");
  expect(await screen.findByText("Mia Keller already has a warning in Maths 9b.")).toBeOnTheScreen();
  await pressButton("Add warning");

  expect(await screen.findByText("2 pending")).toBeOnTheScreen();
});

test("cancelling the confirmation of a second warning keeps the input", async () => {
  await renderNewWarning({ prepare: saveDraft });
  fireEvent.changeText(screen.getByLabelText("Reason"), "Test 2 failed");

  await pressButton("Save");
  await pressButton("Cancel");

  expect(screen.getByLabelText("Reason")).toHaveDisplayValue("Test 2 failed");
  expect(getButton("Save")).toBeEnabled();
});

test("an unsynced warning can be edited", async () => {
  await renderDraft();

  await pressButton("Grade: 5");
  await pressControl("radio", "6");
  await pressButton("Save");

  expect(await screen.findByText("Grade 6 · 8 Jan 2027")).toBeOnTheScreen();
  expect(screen.getByText("1 pending")).toBeOnTheScreen();
});

test("deleting an unsynced warning can be undone", async () => {
  await renderDraft();

  await pressButton("Delete");
  expect(await screen.findByText(/^No warnings yet/)).toBeOnTheScreen();
  await pressButton("Undo");

  expect(getButton(/Test 1 failed/)).toBeOnTheScreen();
});

test("a synced warning is read-only", async () => {
  await renderSegment("warnings", { course: { ...COURSE, warnings: [WARNING] } });

  expect(screen.getByText("Synced, read-only")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Test 1 failed/ })).toBeNull();
});

test("a locked term shows a banner and offers no new warning", async () => {
  await renderSegment("warnings", {
    course: COURSE,
    school: { terms: [{ id: "locked-term", gradeEntryOpen: false }] },
  });

  expect(screen.getByText(/^Grade entry is locked for this term/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^New warning/ })).toBeNull();
});

test("results on the points scale name their unit", async () => {
  const course = { gradeScale: "points0to15", columns: buildColumns({ mia: "2" }), reportGrades: { mia: "3" } };

  await renderSegment("warnings", { course });

  expect(screen.getByText("Average 2.00 pts · Report grade 3 pts")).toBeOnTheScreen();
});

test("a tablet shows the empty state of the notices beside the students", async () => {
  setWindowSize(TABLET_SIZE);

  await renderSegment("warnings", { course: COURSE });

  expect(screen.getByRole("heading", { name: "No warnings" })).toBeOnTheScreen();
  expect(getButton(/^New warning for Mia Keller/)).toBeOnTheScreen();
});

test("the form of a course on the points scale asks for points", async () => {
  await renderNewWarning({ course: { gradeScale: "points0to15", columns: buildColumns({ mia: "2" }) } });

  expect(getButton("Points: 2")).toBeOnTheScreen();
});
