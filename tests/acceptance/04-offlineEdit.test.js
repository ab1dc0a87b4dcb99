import { screen } from "@testing-library/react-native";

import { enterGrades, getButton, renderSegment } from "../screens/courses/courseSteps";
import { runSync } from "../support/runSync";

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
