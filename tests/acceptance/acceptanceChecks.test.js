// One file runs all checks, so that they load the app once.
import { act, screen, within } from "@testing-library/react-native";
import { PieChart } from "react-native-gifted-charts";

import { DEFAULT_COURSE } from "../../dev/fake-server/buildSchool";
import { TEST_PIN } from "../../dev/testPin";
import { MINUTE_MS } from "../../src/domain/dates";
import { buildColumns, enterGrades, getButton, renderSegment } from "../screens/courses/courseSteps";
import {
  buildCourseWithPlan,
  listSeatLabels,
  PLAN_ID,
  pressSeat,
  renderEditor,
  shareWithDavid,
} from "../screens/seating/seatingSteps";
import { readStoredText } from "../support/createTestAdapters";
import { enterPin, renderApp } from "../support/renderApp";
import { runSync } from "../support/runSync";
import { enterPendingGrade, pressButton, pressControl, submitCredentials } from "../support/screenActions";
import { setClock } from "../support/setClock";

test("acceptance check 1: PIN lockout", async () => {
  const startTime = Date.now();
  setClock(startTime);
  const app = await renderApp({ stage: "fresh" });
  await enterPin(TEST_PIN);
  await enterPin(TEST_PIN);
  await screen.findByText("Pair device");
  await app.relaunchApp({ isLocked: true });

  for (let attempt = 1; attempt <= 5; attempt += 1) await enterPin("000000");

  expect(await screen.findByText("Try again in 5:00 min")).toBeVisible();
  setClock(startTime + 5 * MINUTE_MS - 1000);
  await screen.findByText("Try again in 0:01 min");
  expect(screen.getByRole("button", { name: "1" })).toBeDisabled();
  setClock(startTime + 5 * MINUTE_MS);
  await screen.findByText("Enter your PIN");
  expect(screen.getByRole("button", { name: "1" })).toBeEnabled();
});

test("acceptance check 2: pairing approval", async () => {
  const { server } = await renderApp({ stage: "pending" });
  await screen.findByText(/waiting for approval/);

  server.approveDevice();
  await act(() => screen.getByTestId("approval-scroll-view").props.refreshControl.props.onRefresh());

  expect(await screen.findByRole("heading", { name: "Sign in to sync" })).toBeVisible();
});

test("acceptance check 3: scoped download", async () => {
  const courses = Array.from({ length: 10 }, (_, index) => ({
    id: `maths-${index + 1}`,
    name: `Maths ${index + 1}a`,
    teacherIds: [index < 2 ? "weber" : "okafor"],
  }));
  const app = await renderApp({ school: { courses }, stage: "approved", route: "/sign-in" });

  await submitCredentials(app.server.getCredentials("weber"));
  await pressButton("Done");

  const courseTitles = await screen.findAllByText(/^Maths \d+a$/);
  expect(courseTitles.map((title) => title.props.children)).toEqual(["Maths 1a", "Maths 2a"]);
});

test("acceptance check 4: offline edit then sync", async () => {
  const app = await renderSegment("partialGrades");
  await app.setOffline(true);

  await enterGrades("Mia Keller, Test 1", "2−");
  await app.relaunchApp({ route: "/courses/maths-9b" });
  expect(getButton("Mia Keller, Test 1: 2−, Not synced yet")).toBeOnTheScreen();
  expect(screen.getByText("1 pending")).toBeOnTheScreen();
  await app.setOffline(false);
  await runSync(app.server);

  expect(app.server.readGrade("partialGrade", "test-1:mia")).toEqual({ value: "2-", numericValue: 2.33 });
  expect(await screen.findByRole("button", { name: "Mia Keller, Test 1: 2−" })).toBeOnTheScreen();
  expect(screen.queryByText(/pending/)).toBeNull();
});

test("acceptance check 5: clearing a grade", async () => {
  const { server } = await renderSegment("partialGrades", { course: { columns: buildColumns({ mia: "3" }) } });

  await enterGrades("Mia Keller, Test 1", "Clear");
  await runSync(server);
  await screen.unmountAsync();
  await renderApp({ server, route: "/courses/maths-9b" });

  expect(server.readGrade("partialGrade", "test-1:mia")).toBeNull();
  expect(getButton("Mia Keller, Test 1: no grade")).toBeOnTheScreen();
});

test("acceptance check 6: weighted average", async () => {
  await renderSegment("partialGrades", { course: { columns: buildColumns({ mia: "2" }, { mia: "3" }) } });

  const averageCell = screen.getByLabelText("Mia Keller, Average 2.50, suggestion 3, borderline");

  expect(screen.getAllByText("50%")).toHaveLength(2);
  expect(within(averageCell).getByText("2.50")).toBeOnTheScreen();
  expect(within(averageCell).getByText("3")).toBeOnTheScreen();
});

test("acceptance check 7: locked term", async () => {
  const { server } = await renderSegment("partialGrades", { course: { reportGrades: { mia: "2" } } });
  server.setTermLocked(true);
  await runSync(server);

  await pressControl("tab", "Report grades");

  expect(screen.getByText(/^Grade entry is locked for this term/)).toBeOnTheScreen();
  expect(screen.getAllByRole("button", { name: /Report grade:/, disabled: true })).toHaveLength(3);
  expect(screen.queryByText("Use suggestions")).toBeNull();
});

test("acceptance check 8: photos disabled", async () => {
  const hiddenElements = { includeHiddenElements: true };
  const students = [{ id: "mia", firstName: "Mia", lastName: "Keller", photoVersion: "1" }];
  const { server } = await renderSegment("students", { school: { students } });
  await screen.findByTestId("student-photo", hiddenElements);
  server.setExposure({ photos: false });

  await runSync(server);
  await pressButton(/^Mia Keller/);

  const profile = within(screen.getByTestId("student-profile"));
  expect(profile.getByText("MK", hiddenElements)).toBeOnTheScreen();
  expect(profile.getByText("Photo: Not shared by school")).toBeOnTheScreen();
  expect(screen.queryByTestId("student-photo", hiddenElements)).toBeNull();
});

test("acceptance check 9: bad credentials", async () => {
  const { adapters, server } = await renderApp({ route: "/sync", prepare: enterPendingGrade });
  const { username, password } = server.getCredentials();

  await pressButton("Sync now");
  await submitCredentials({ username, password: "mistyped-password" });

  expect(await screen.findByText(/^Wrong username or password/)).toBeVisible();
  expect(screen.getByLabelText("Password")).toHaveDisplayValue("");
  await pressButton("Back");
  expect(await screen.findByText("1 change to send")).toBeVisible();
  expect(server.readGrade("partialGrade", "test-1:mia")).toBeNull();
  const storedText = readStoredText(adapters);
  expect(storedText).not.toContain("mistyped-password");
  expect(storedText).not.toContain(password);
});

test("acceptance check 10: seating plan sharing", async () => {
  const originalLabels = ["Lena Albrecht, row 1, seat 1", "Emre Demir, row 1, seat 2", "Mia Keller, row 1, seat 3"];
  const colleagueCourse = { id: "english-9b", name: "English 9b", subject: "English", teacherIds: ["okafor"] };
  const owner = await renderEditor({
    school: { courses: [buildCourseWithPlan([["lena", "emre", "mia"]]), colleagueCourse] },
  });
  const { server } = owner;

  await shareWithDavid();
  await runSync(server);
  await screen.unmountAsync();
  await renderApp({ server, teacherId: "okafor", route: "/seating" });
  await pressButton("Accept");
  await pressButton("Accept plan");
  await pressButton(/^Room 204, English 9b/);

  expect(listSeatLabels()).toEqual(originalLabels);

  await pressSeat(/Lena Albrecht/);
  await pressSeat(/Mia Keller/);
  await runSync(server, "okafor");
  await owner.relaunchApp({ route: `/plans/${PLAN_ID}` });
  await runSync(server);

  expect(listSeatLabels()).toEqual(originalLabels);
  expect(server.listRecords("seatingPlan").find(({ recordId }) => recordId !== PLAN_ID).payload).toMatchObject({
    courseId: "english-9b",
    sharedFrom: "Anna Weber",
    seats: [{ studentId: "mia" }, { studentId: "emre" }, { studentId: "lena" }],
  });
});

test("acceptance check 11: revoked device", async () => {
  const { adapters, server } = await renderApp({ route: "/sync", prepare: enterPendingGrade });
  await pressButton("Sync now");
  server.revokeDevice();

  await submitCredentials(server.getCredentials());

  expect(await screen.findByText("This device was revoked")).toBeVisible();
  expect(screen.getByText("1 change had not been sent and is lost.")).toBeVisible();
  expect(screen.queryByText(/Mia Keller|Maths 9b/, { includeHiddenElements: true })).toBeNull();
  await pressButton("Continue");
  expect(await screen.findByRole("heading", { name: "Pair device" })).toBeVisible();
  expect(await adapters.database.checkExists()).toBe(false);
  expect([...adapters.secureStore.entries.keys()]).toEqual([]);
});

test("acceptance check 12: statistics chart", async () => {
  const students = ["Ada", "Ben", "Cem", "Dora"].map((firstName) => ({ id: firstName, firstName, lastName: "Roth" }));
  const columns = [{ id: "test-1", title: "Test 1", grades: { Ada: "1", Ben: "1", Cem: "2" } }];

  await renderApp({ school: { students, courses: [{ ...DEFAULT_COURSE, columns }] }, route: "/statistics" });

  expect(screen.UNSAFE_getByType(PieChart).props.data).toMatchObject([{ value: 2 }, { value: 1 }]);
  expect(screen.getByLabelText("Grade distribution. Grade 1: 2 students; Grade 2: 1 student")).toBeOnTheScreen();
  expect(screen.getByLabelText("Missing: 1")).toBeOnTheScreen();
});
