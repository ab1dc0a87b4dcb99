import { screen } from "@testing-library/react-native";

import { renderApp } from "../../support/renderApp";
import { pressButton, pressControl } from "../../support/screenActions";
import { enterGrades } from "./courseSteps";

test("after an offline cold start, grades, absences and warnings are all editable", async () => {
  await renderApp({ prepare: ({ adapters }) => adapters.network.setConnected(false) });

  await pressButton(/^Maths 9b/);
  await enterGrades("Mia Keller, Test 1", "5");
  await pressControl("tab", "Report grades");
  await enterGrades("Mia Keller, Report grade", "5");
  await pressControl("tab", "Students");
  await pressButton(/^Mia Keller/);
  await pressButton("Add absence");
  await pressButton("Save");
  await pressButton("New warning");
  await pressButton("Save");
  await screen.findByText("Warning saved");
  await pressButton("Back");

  expect(screen.getByText("4 pending")).toBeOnTheScreen();
});
