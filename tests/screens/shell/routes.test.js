import { screen } from "@testing-library/react-native";

import { DEFAULT_COURSE } from "../../../dev/fake-server/buildSchool";
import { renderApp } from "../../support/renderApp";
import { setWindowSize, TABLET_SIZE } from "../../support/setWindowSize";
import { routeContext } from "../../support/testRouteContext";

const COURSE = "/courses/maths-9b";
const PLAN = { id: "plan-1", name: "Room 204", layout: [["lena", null]] };
const SHARE = { ...PLAN, id: "share-1", fromTeacherId: "okafor", toTeacherId: "weber", courseId: "maths-9b" };
const SCHOOL = { courses: [{ ...DEFAULT_COURSE, plans: [PLAN] }], shares: [SHARE] };

const ROUTES = [
  { file: "(main)/(tabs)/index", route: "/", text: "Maths 9b" },
  { file: "(main)/(tabs)/statistics", route: "/statistics", text: "Column" },
  { file: "(main)/(tabs)/seating", route: "/seating", text: "Shared with you" },
  { file: "(main)/(tabs)/sync", route: "/sync", text: "Sync now" },
  { file: "(main)/(tabs)/settings", route: "/settings", text: "Change PIN" },
  { file: "(main)/courses/[courseId]/index", route: `${COURSE}?segment=students`, text: "Mia Keller" },
  { file: "(main)/courses/[courseId]/index", route: `${COURSE}?segment=partialGrades`, text: "Average" },
  { file: "(main)/courses/[courseId]/index", route: `${COURSE}?segment=reportGrades`, text: "Grade" },
  { file: "(main)/courses/[courseId]/index", route: `${COURSE}?segment=absences`, text: "By date" },
  { file: "(main)/courses/[courseId]/index", route: `${COURSE}?segment=warnings`, text: "Mia Keller" },
  { file: "(main)/courses/[courseId]/students/[studentId]", route: `${COURSE}/students/mia`, text: "Contacts" },
  { file: "(main)/courses/[courseId]/absence", route: `${COURSE}/absence?studentIds=mia`, text: "Hours" },
  { file: "(main)/courses/[courseId]/warning", route: `${COURSE}/warning?studentId=mia`, text: "Reason" },
  { file: "(main)/plans/[planId]", route: "/plans/plan-1", text: "Roll call" },
  { file: "(main)/shares/new", route: "/shares/new?planId=plan-1", text: "Colleague" },
  { file: "(main)/shares/[shareId]", route: "/shares/share-1", text: "Decline" },
  { file: "(main)/sign-in", route: "/sign-in", text: "Password" },
  { file: "(main)/change-pin", route: "/change-pin", text: /current PIN/ },
  { file: "(main)/pair-again", route: "/pair-again", text: "Pairing code" },
  { file: "pair", route: "/pair", stage: "unpaired", text: "Request approval" },
  { file: "+not-found", route: "/unknown", text: /link is/ },
];

test("ROUTES lists every route file", () => {
  const routeKeys = routeContext.keys().filter((key) => !key.endsWith("_layout.js"));

  expect(new Set(ROUTES.map(({ file }) => `./${file}.js`))).toEqual(new Set(routeKeys));
});

test.each(ROUTES)("$route renders", async ({ route, stage, text }) => {
  await renderApp({ school: SCHOOL, route, stage });

  expect(await screen.findAllByText(text)).not.toHaveLength(0);
});

test("a tablet renders the course list beside a course", async () => {
  setWindowSize(TABLET_SIZE);

  await renderApp({ school: SCHOOL });

  expect(screen.getByRole("tab", { name: "Partial grades" })).toBeOnTheScreen();
});
