import { screen } from "@testing-library/react-native";

import { renderSegment } from "../screens/courses/courseSteps";
import { runSync } from "../support/runSync";
import { pressControl } from "../support/screenActions";

test("acceptance check 7: locked term", async () => {
  const { server } = await renderSegment("partialGrades", { course: { reportGrades: { mia: "2" } } });
  server.setTermLocked(true);
  await runSync(server);

  await pressControl("tab", "Report grades");

  expect(screen.getByText(/^Grade entry is locked for this term/)).toBeOnTheScreen();
  expect(screen.getAllByRole("button", { name: /Report grade:/, disabled: true })).toHaveLength(3);
  expect(screen.queryByText("Use suggestions")).toBeNull();
});
