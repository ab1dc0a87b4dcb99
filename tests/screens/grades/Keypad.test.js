import { act, fireEvent, screen } from "@testing-library/react-native";

import { mockAndroidBackButton } from "../../support/mockAndroidBackButton";
import { setAppState, unlockApp } from "../../support/renderApp";
import { runSync } from "../../support/runSync";
import { pressButton } from "../../support/screenActions";
import { setWindowSize, TABLET_SIZE } from "../../support/setWindowSize";
import { buildColumns, enterGrades, getButton, listServerPayloads, renderSegment } from "../courses/courseSteps";

afterEach(() => jest.restoreAllMocks());

test("a key stores its value and selects the next student", async () => {
  await renderSegment("partialGrades");

  await enterGrades("Lena Albrecht, Test 2", "2−");

  expect(getButton("Lena Albrecht, Test 2: 2−, Not synced yet")).toBeCollapsed();
  expect(getButton("Emre Demir, Test 2: no grade")).toBeExpanded();
  expect(screen.getByLabelText("Keypad")).toHaveTextContent(/Emre Demir.*Test 2.*2 of 3/);
});

test("previous and next move the selection without an edit", async () => {
  await renderSegment("partialGrades");

  await enterGrades("Lena Albrecht, Test 1", "Next student", "Next student", "Previous student");

  expect(getButton("Emre Demir, Test 1: no grade")).toBeExpanded();
  expect(screen.queryByText(/pending/)).toBeNull();
});

test("a tap after the last student overwrites nothing", async () => {
  await renderSegment("partialGrades");

  await enterGrades("Mia Keller, Test 1", "2+", "6");

  expect(getButton(/^Mia Keller, Test 1/)).toHaveTextContent("2+");
  expect(screen.getByText(/End of list/)).toBeOnTheScreen();
});

test("Undo restores earlier values in reverse order, including a special code", async () => {
  await renderSegment("partialGrades", { course: { columns: buildColumns({ lena: "NB" }) } });

  await enterGrades("Lena Albrecht, Test 1", "1", "2", "Undo", "Undo");

  expect(getButton("Lena Albrecht, Test 1: NB")).toBeExpanded();
  expect(getButton("Emre Demir, Test 1: no grade")).toBeOnTheScreen();
  expect(getButton("Undo")).toBeDisabled();
});

test("a sync ends the undo history, so that Undo cannot overwrite a downloaded value", async () => {
  const { server } = await renderSegment("partialGrades");
  server.writeRecord({ entity: "partialGrade", recordId: "test-1:lena", payload: { value: "1" } });
  await enterGrades("Lena Albrecht, Test 1", "2");

  await runSync(server);

  expect(getButton("Undo")).toBeDisabled();
});

test("a sync that hides the selected column closes the keypad", async () => {
  const { server } = await renderSegment("partialGrades");
  await enterGrades("Lena Albrecht, Test 1", "2");
  server.setColumnHidden("test-1", true);

  await runSync(server);

  expect(getButton(/^Emre Demir, Test 1/)).toBeDisabled();
  expect(screen.queryByLabelText("Keypad")).toBeNull();
});

test("a failed save stops the entry, names the student and leaves the cell unchanged", async () => {
  const { adapters } = await renderSegment("partialGrades");
  adapters.database.setStorageFull(true);

  await enterGrades("Lena Albrecht, Test 1", "2");

  expect(await screen.findByRole("alert")).toHaveTextContent(/^Lena Albrecht: grade unchanged\..*full/);
  expect(getButton("Lena Albrecht, Test 1: no grade")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Keypad")).toBeNull();
});

test("a failed save can be repeated without entering the grade again", async () => {
  const { adapters } = await renderSegment("partialGrades");
  adapters.database.setStorageFull(true);
  await enterGrades("Lena Albrecht, Test 1", "2");
  await screen.findByRole("alert");
  adapters.database.setStorageFull(false);

  await pressButton("Try again");

  expect(getButton("Lena Albrecht, Test 1: 2, Not synced yet")).toBeOnTheScreen();
  expect(screen.queryByRole("alert")).toBeNull();
});

test("a sync that removes the selected student ends the entry", async () => {
  const { server } = await renderSegment("partialGrades");
  await enterGrades("Mia Keller, Test 1");

  server.setEnrollment({ courseId: "maths-9b", studentId: "mia", isEnrolled: false });
  await runSync(server);
  server.setEnrollment({ courseId: "maths-9b", studentId: "mia", isEnrolled: true });
  await runSync(server);

  expect(getButton(/^Mia Keller, Test 1/)).not.toBeExpanded();
});

test("a tap on the selected tab keeps the keypad open", async () => {
  await renderSegment("reportGrades&filter=missing");
  await enterGrades("Mia Keller, Report grade");

  await act(async () => fireEvent.press(screen.getByRole("tab", { name: "Report grades" })));

  expect(screen.getByLabelText("Keypad")).toBeOnTheScreen();
});

test("Done closes the keypad", async () => {
  await renderSegment("partialGrades");

  await enterGrades("Lena Albrecht, Test 1", "Done");

  expect(screen.queryByLabelText("Keypad")).toBeNull();
});

test("Android's back button closes the keypad and stays in the course", async () => {
  await renderSegment("partialGrades");
  const pressBackButton = mockAndroidBackButton();
  await enterGrades("Lena Albrecht, Test 1");

  await pressBackButton();

  expect(screen.queryByLabelText("Keypad")).toBeNull();
  expect(getButton(/^Lena Albrecht, Test 1/)).toBeCollapsed();
});

test("when the app locks with the keypad open, entry continues with the next student", async () => {
  const prepare = ({ stores }) => stores.settingsStore.getState().updateSettings({ autoLockMinutes: 0 });
  const { server } = await renderSegment("partialGrades", { prepare });
  await enterGrades("Lena Albrecht, Test 1", "1");

  await setAppState("background");
  await setAppState("active");
  expect(screen.queryByText(/Emre/)).toBeNull();
  await unlockApp();
  await pressButton("3+");
  await runSync(server);

  expect(listServerPayloads(server, "partialGrade")).toEqual([{ value: "1" }, { value: "3+" }]);
  expect(server.readGrade("partialGrade", "test-1:emre").value).toBe("3+");
});

test("a tablet shows the distribution of the column beside the keypad", async () => {
  setWindowSize(TABLET_SIZE);
  await renderSegment("partialGrades");

  await enterGrades("Lena Albrecht, Test 2", "2+", "2−");

  expect(screen.getByText("Test 2 so far")).toBeOnTheScreen();
  expect(screen.getByText("2 of 3 entered · mean 2.00")).toBeOnTheScreen();
  expect(screen.getByLabelText("2: 2 students")).toBeOnTheScreen();
});
