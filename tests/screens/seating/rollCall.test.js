import { screen } from "@testing-library/react-native";

import { getTodayDate } from "../../../src/domain/dates";
import { runSync } from "../../support/runSync";
import { pressButton, pressControl } from "../../support/screenActions";
import { pressSeat, renderEditor } from "./seatingSteps";

async function openAbsenceFormForLenaAndMia() {
  const app = await renderEditor();
  await pressControl("radio", "Roll call");
  await pressSeat(/Lena Albrecht/);
  await pressSeat(/Mia Keller/);
  await pressButton("Record 2 absences");
  return app;
}

test("a roll call records seated and unseated students in one step", async () => {
  const { server } = await openAbsenceFormForLenaAndMia();

  await pressButton(/^Save/);
  await runSync(server);

  expect(server.listRecords("absence").map((record) => record.payload)).toMatchObject([
    { studentId: "lena", date: getTodayDate() },
    { studentId: "mia", date: getTodayDate() },
  ]);
});

test("after saving, the recorded hours replace the selection", async () => {
  await openAbsenceFormForLenaAndMia();

  await pressButton(/^Save/);

  expect(await screen.findAllByRole("checkbox", { name: /1 hour recorded today/, checked: false })).toHaveLength(2);
});

test("leaving the form without saving keeps the selection", async () => {
  await openAbsenceFormForLenaAndMia();

  await pressButton("Back");

  expect(screen.getAllByRole("checkbox", { checked: true })).toHaveLength(2);
});
