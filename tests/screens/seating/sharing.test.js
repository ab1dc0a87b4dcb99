import { fireEvent, screen, within } from "@testing-library/react-native";

import { renderApp } from "../../support/renderApp";
import { runSync } from "../../support/runSync";
import { pressButton, pressControl } from "../../support/screenActions";
import { setWindowSize, TABLET_SIZE } from "../../support/setWindowSize";
import { buildCourseWithPlan, listSeatLabels, renderEditor, shareWithDavid } from "./seatingSteps";

test("an offer made offline reaches the server at the next sync", async () => {
  const { server, setOffline } = await renderEditor();
  await setOffline(true);
  await shareWithDavid();

  await setOffline(false);
  await runSync(server);

  expect(server.school.shares).toMatchObject([{ toTeacherId: "okafor", status: "offered" }]);
});

test("a withdrawn offer is not sent", async () => {
  const { server } = await renderEditor();
  await shareWithDavid();

  await pressButton("Share");
  await pressButton("Withdraw");
  await pressButton("Back");
  await runSync(server);

  expect(server.school.shares).toEqual([]);
});

describe("the colleague picker in a school with 93 teachers", () => {
  const teachers = [
    { id: "weber", displayName: "Anna Weber" },
    { id: "zander", displayName: "Zoë Müller" },
    { id: "retired", displayName: "Bernd Müller", isActive: false },
    { id: "oezlem", displayName: "Özlem Müller" },
    ...Array.from({ length: 89 }, (_, index) => ({
      id: `t${index}`,
      displayName: `Teacher ${index}`,
      isActive: index % 9 > 0,
    })),
  ];

  test.each(["Müller", "muller", " MUELLER"])("finds the active teachers in order for %j", async (query) => {
    await renderEditor({ school: { teachers, courses: [buildCourseWithPlan()] } });
    await pressButton("Share");
    await pressButton(/^Colleague/);

    fireEvent.changeText(screen.getByLabelText("Search"), query);

    const labels = screen
      .getAllByRole("radio", { name: /\(/ })
      .map((option) => within(option).getByText(/\(/).props.children);
    expect(labels).toEqual(["Özlem Müller (OEZ)", "Zoë Müller (ZAN)"]);
  });
});

describe("an incoming share", () => {
  const school = {
    courses: [
      { id: "biology", name: "Biology 9b", subject: "Biology", studentIds: ["lena"] },
      { id: "physics", name: "Physics 9b", subject: "Physics", studentIds: ["lena", "emre"] },
      { id: "english", name: "English 9b", subject: "English", teacherIds: ["okafor"] },
    ],
    shares: [
      {
        fromTeacherId: "okafor",
        toTeacherId: "weber",
        courseId: "english",
        name: "Room 12",
        layout: [["lena", "emre", "mia"]],
      },
    ],
  };

  async function openPreview() {
    await renderApp({ school, route: "/seating" });
    await pressButton("Accept");
  }

  test("preselects the course with most students in common", async () => {
    await openPreview();

    expect(screen.getByRole("button", { name: "Use for course: Physics 9b" })).toBeOnTheScreen();
  });

  test("previews only the receiver's students", async () => {
    await openPreview();

    expect(screen.getByLabelText("Preview of the room. From the front: Lena Albrecht, Emre Demir")).toBeOnTheScreen();
  });

  test("is previewed in a wide window", async () => {
    setWindowSize(TABLET_SIZE);

    await openPreview();

    expect(screen.getByLabelText(/^Preview of the room/)).toBeOnTheScreen();
  });

  test("can be accepted in a wide window", async () => {
    setWindowSize(TABLET_SIZE);
    await openPreview();

    await pressButton("Accept plan");

    expect(await screen.findByRole("button", { name: /^Room 12, Physics 9b/ })).toBeOnTheScreen();
  });

  test("leaves students outside the chosen course unseated", async () => {
    await openPreview();

    await pressButton(/^Use for course/);
    await pressControl("radio", "Biology 9b");
    await pressButton("Accept plan");
    await pressButton(/^Room 12, Biology 9b/);

    expect(listSeatLabels()).toEqual([
      "Lena Albrecht, row 1, seat 1",
      "Free seat, row 1, seat 2",
      "Free seat, row 1, seat 3",
    ]);
  });

  test("is declined after a confirmation and creates no plan", async () => {
    const { server } = await renderApp({ school, route: "/seating" });

    await pressButton("Decline");
    await pressButton("Decline plan");
    await runSync(server);

    expect(server.school.shares).toMatchObject([{ status: "declined" }]);
    expect(server.listRecords("seatingPlan")).toEqual([]);
  });
});
