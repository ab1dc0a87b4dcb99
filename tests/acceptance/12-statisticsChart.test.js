import { screen } from "@testing-library/react-native";
import { PieChart } from "react-native-gifted-charts";

import { DEFAULT_COURSE } from "../../dev/fake-server/buildSchool";
import { renderApp } from "../support/renderApp";

test("acceptance check 12: statistics chart", async () => {
  const students = ["Ada", "Ben", "Cem", "Dora"].map((firstName) => ({ id: firstName, firstName, lastName: "Roth" }));
  const columns = [{ id: "test-1", title: "Test 1", grades: { Ada: "1", Ben: "1", Cem: "2" } }];

  await renderApp({ school: { students, courses: [{ ...DEFAULT_COURSE, columns }] }, route: "/statistics" });

  expect(screen.UNSAFE_getByType(PieChart).props.data).toMatchObject([{ value: 2 }, { value: 1 }]);
  expect(screen.getByLabelText("Grade distribution. Grade 1: 2 students; Grade 2: 1 student")).toBeOnTheScreen();
  expect(screen.getByLabelText("Missing: 1")).toBeOnTheScreen();
});
