import { screen } from "@testing-library/react-native";

import { DEFAULT_COURSE } from "../../../dev/fake-server/buildSchool";
import { renderApp } from "../../support/renderApp";
import { pressButton } from "../../support/screenActions";
import { CLASS_COURSE } from "./courseSteps";

const SCHOOL = {
  courses: [DEFAULT_COURSE, { id: "physics-9b", name: "Physics 9b", subject: "Physics" }, CLASS_COURSE],
};

function completeMaths({ actions, server }) {
  const { studentIds } = server.school.courses.find(({ id }) => id === "maths-9b");
  return actions.setReportGrades(
    "maths-9b",
    studentIds.map((studentId) => ({ studentId, value: "2" })),
  );
}

test("the list counts the missing report grades of all subject courses", async () => {
  await renderApp({ school: SCHOOL });

  expect(screen.getByText("6 report grades are missing in 2 courses.")).toBeOnTheScreen();
});

test("Enter opens the report grades of the first incomplete course", async () => {
  await renderApp({ school: SCHOOL, prepare: completeMaths });

  await pressButton("Enter");

  expect(await screen.findByRole("heading", { name: "Physics 9b" })).toBeOnTheScreen();
  expect(screen.getByRole("tab", { name: "Report grades" })).toBeSelected();
});

test("complete report grades that are still on the device lead to the sign-in", async () => {
  await renderApp({ prepare: completeMaths });

  await pressButton("Send");

  expect(await screen.findByLabelText("Password")).toBeOnTheScreen();
});

test("complete report grades that are still on the device are named as unsent", async () => {
  await renderApp({ prepare: completeMaths });

  expect(screen.getByText("All report grades are entered. Changes are still to be sent.")).toBeOnTheScreen();
});

test("complete report grades that are synced need no action", async () => {
  await renderApp({ prepare: (device) => completeMaths(device).then(() => device.runSync()) });

  expect(screen.getByText("All report grades are entered.")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Send" })).toBeNull();
});

test("rejected grades of a reopened term lead to the Sync tab and not to a second entry", async () => {
  await renderApp({
    prepare: async (device) => {
      await completeMaths(device);
      device.server.setTermLocked(true);
      await device.runSync();
      device.server.setTermLocked(false);
      await device.runSync();
    },
  });

  await pressButton("Review");

  expect(await screen.findByRole("button", { name: "Reapply all" })).toBeOnTheScreen();
});

test("a locked term has no count of missing grades", async () => {
  await renderApp({
    prepare: ({ server, runSync }) => {
      server.setTermLocked(true);
      return runSync();
    },
  });

  expect(screen.getByText("Maths 9b")).toBeOnTheScreen();
  expect(screen.queryByText(/missing/)).toBeNull();
});
