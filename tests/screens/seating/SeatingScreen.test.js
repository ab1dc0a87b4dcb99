import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { clearSeats } from "../../../src/domain/seating";
import { openRoute, renderApp } from "../../support/renderApp";
import { fillField, pressButton, submitCredentials } from "../../support/screenActions";
import { buildCourseWithPlan, listSeatLabels, PLAN_ID } from "./seatingSteps";

async function openPlanMenu() {
  await renderApp({ school: { courses: [buildCourseWithPlan()] }, route: "/seating" });
  await pressButton("More actions for Room 204");
}

async function submitNewPlan(name) {
  await renderApp({ route: "/seating" });
  await pressButton("New plan");
  await fillField("Name", name);
  await pressButton("Create plan");
}

test("without courses the empty state offers a sync", async () => {
  await renderApp({ school: { courses: [] }, route: "/seating" });

  expect(screen.getByText("No seating plans yet")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Sync to download your courses" })).toBeOnTheScreen();
});

test("a new plan opens with its trimmed name and everyone unseated", async () => {
  await submitNewPlan("  Lab 2 ");

  expect(await screen.findByText("Not seated · 3")).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Lab 2" })).toHaveProp("children", "Lab 2");
});

test.each([
  ["a blank name", " ", "Enter a name for the plan."],
  ["a name of 81 characters", "x".repeat(81), "Use at most 80 characters."],
])("%s is explained at the field and kept", async (_, name, expectedMessage) => {
  await submitNewPlan(name);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveProp("value", name);
});

test("a renamed plan is listed as not synced", async () => {
  await openPlanMenu();

  await pressButton("Rename");
  await fillField("Name", "Room 112");
  await pressButton("Save");

  expect(
    await screen.findByRole("button", { name: "Room 112, Maths 9b, 2 of 3 seated, Not synced" }),
  ).toBeOnTheScreen();
});

test("renaming keeps the seats that a download changed while the menu was open", async () => {
  const { server } = await renderApp({ school: { courses: [buildCourseWithPlan()] }, route: "/seating" });
  const payload = clearSeats(server.readPayload("seatingPlan", PLAN_ID));
  server.writeRecord({ entity: "seatingPlan", recordId: PLAN_ID, payload, authorId: "weber" });
  const pausedDownload = server.pauseNextResponse("/sync/download");
  await openRoute("/sign-in");
  await submitCredentials(server.getCredentials());
  await act(async () => router.back());
  await pressButton("More actions for Room 204");
  await act(() => pausedDownload.then((resumeDownload) => resumeDownload()));
  await screen.findByText("0 of 3 seated", { includeHiddenElements: true });

  await pressButton("Rename");
  await fillField("Name", "Room 112");
  await pressButton("Save");

  expect(await screen.findByRole("button", { name: /^Room 112, Maths 9b, 0 of 3 seated/ })).toBeOnTheScreen();
});

test("a duplicate opens with the same seats", async () => {
  await openPlanMenu();

  await pressButton("Duplicate");

  expect(await screen.findByRole("heading", { name: "Room 204 (copy)" })).toBeOnTheScreen();
  expect(listSeatLabels()).toContain("Emre Demir, row 1, seat 2");
});

test("deleting the last plan shows the empty state", async () => {
  await openPlanMenu();

  await pressButton("Delete");

  expect(screen.getByText("No seating plans yet")).toBeOnTheScreen();
});

test("Undo restores a deleted plan without a pending change", async () => {
  await openPlanMenu();
  await pressButton("Delete");

  await pressButton("Undo");

  expect(await screen.findByRole("button", { name: "Room 204, Maths 9b, 2 of 3 seated" })).toBeOnTheScreen();
});

test.each(["/plans/unknown", "/shares/unknown"])("%s says that the plan is missing", async (route) => {
  await renderApp({ route });

  expect(screen.getByText("This plan is no longer here")).toBeOnTheScreen();
});
