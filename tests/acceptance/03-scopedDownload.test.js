import { screen } from "@testing-library/react-native";

import { renderApp } from "../support/renderApp";
import { pressButton, submitCredentials } from "../support/screenActions";

test("acceptance check 3: scoped download", async () => {
  const courses = Array.from({ length: 10 }, (_, index) => ({
    id: `maths-${index + 1}`,
    name: `Maths ${index + 1}a`,
    teacherIds: [index < 2 ? "weber" : "okafor"],
  }));
  const app = await renderApp({ school: { courses }, stage: "approved", route: "/sign-in" });

  await submitCredentials(app.server.getCredentials("weber"));
  await pressButton("Done");

  const courseTitles = await screen.findAllByText(/^Maths \d+a$/);
  expect(courseTitles.map((title) => title.props.children)).toEqual(["Maths 1a", "Maths 2a"]);
});
