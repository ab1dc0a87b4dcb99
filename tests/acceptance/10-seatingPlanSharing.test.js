import { screen } from "@testing-library/react-native";

import { runSync } from "../support/runSync";
import {
  buildCourseWithPlan,
  listSeatLabels,
  PLAN_ID,
  pressSeat,
  renderEditor,
  shareWithDavid,
} from "../screens/seating/seatingSteps";
import { renderApp } from "../support/renderApp";
import { pressButton } from "../support/screenActions";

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
