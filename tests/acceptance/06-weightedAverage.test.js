import { screen, within } from "@testing-library/react-native";

import { buildColumns, renderSegment } from "../screens/courses/courseSteps";

test("acceptance check 6: weighted average", async () => {
  await renderSegment("partialGrades", { course: { columns: buildColumns({ mia: "2" }, { mia: "3" }) } });

  const averageCell = screen.getByLabelText("Mia Keller, Average 2.50, suggestion 3, borderline");

  expect(screen.getAllByText("50%")).toHaveLength(2);
  expect(within(averageCell).getByText("2.50")).toBeOnTheScreen();
  expect(within(averageCell).getByText("3")).toBeOnTheScreen();
});
