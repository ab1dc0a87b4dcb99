import { screen } from "@testing-library/react-native";

import { buildColumns, enterGrades, getButton, renderSegment } from "../screens/courses/courseSteps";
import { renderApp } from "../support/renderApp";
import { runSync } from "../support/runSync";

test("acceptance check 5: clearing a grade", async () => {
  const { server } = await renderSegment("partialGrades", { course: { columns: buildColumns({ mia: "3" }) } });

  await enterGrades("Mia Keller, Test 1", "Clear");
  await runSync(server);
  await screen.unmountAsync();
  await renderApp({ server, route: "/courses/maths-9b" });

  expect(server.readGrade("partialGrade", "test-1:mia")).toBeNull();
  expect(getButton("Mia Keller, Test 1: no grade")).toBeOnTheScreen();
});
