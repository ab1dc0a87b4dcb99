import { screen, within } from "@testing-library/react-native";

import { renderSegment } from "../screens/courses/courseSteps";
import { runSync } from "../support/runSync";
import { pressButton } from "../support/screenActions";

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
