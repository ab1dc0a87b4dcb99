import { randomUUID } from "node:crypto";

import { dragElement } from "../../dev/playwright/dragElement";
import { formatFullName } from "../../src/domain/names";
import { createRoom, fillSeats } from "../../src/domain/seating";
import { describeCourse } from "./support/courses";
import { expect, test } from "./support/fixtures";

const getSeat = ({ page }, row, col) => page.getByRole("checkbox", { name: new RegExp(`row ${row}, seat ${col}$`) });

async function dropTile({ page }) {
  await page.mouse.up();
  await expect(page.getByTestId("lifted-tile")).toBeEmpty();
}

async function expectFirstRow(device, names) {
  for (const [index, name] of names.entries()) {
    await expect(getSeat(device, 1, index + 1)).toHaveAccessibleName(`${name}, row 1, seat ${index + 1}`);
  }
}

async function openPlan(device, namePattern) {
  await device.openTab("Seating");
  await device.pressButton(namePattern);
}

test("acceptance check 10, seating plan sharing: the colleague edits an independent copy", async ({
  server,
  openDevice,
}) => {
  // Two devices sync twice each.
  test.slow();
  const { students } = await describeCourse(server, "Maths 9b");
  const names = students.slice(0, 3).map(formatFullName);
  const [ownerId, colleagueId] = ["web", "rot"].map(server.getTeacherId);
  const owner = await openDevice({ route: "/seating" });
  const colleague = await openDevice({ teacherId: colleagueId });
  await owner.pressButton("New plan");
  await owner.page.getByLabel("Name", { exact: true }).fill("Workshop");
  await owner.pressButton(/^Course:/);
  await owner.page.getByRole("radio", { name: "Maths 9b" }).click();
  await owner.pressButton("Create plan");
  for (const [index, name] of names.entries()) {
    await dragElement(owner.page.getByRole("checkbox", { name }), getSeat(owner, 1, index + 1));
    await dropTile(owner);
  }

  await owner.pressButton("Share");
  await owner.pressButton(/^Colleague:/);
  await owner.page.getByRole("radio", { name: "Stefan Roth" }).click();
  await owner.pressButton("Share plan");
  await expect(owner.page.getByText("Stefan Roth gets the plan with your next sync.")).toBeVisible();
  await owner.runSync();
  await colleague.runSync();
  await openPlan(colleague, "Accept");
  await colleague.pressButton("Accept plan");
  await colleague.pressButton(/^Workshop,/);

  await expectFirstRow(colleague, names);

  await dragElement(getSeat(colleague, 1, 1), getSeat(colleague, 1, 3));
  await dropTile(colleague);
  await expectFirstRow(colleague, names.toReversed());
  await colleague.runSync();
  await owner.runSync();
  await openPlan(owner, /^Workshop,/);

  await expectFirstRow(owner, names);
  const plans = await server.listRows("seating_plans", { name: "Workshop" });
  expect(plans.map((plan) => plan.owner_id).sort()).toEqual([ownerId, colleagueId]);
});

test("a drag to the corner scrolls a room of 12 by 12 seats to its last seat", async ({ server, openDevice }) => {
  const { courseId, studentId, studentName } = await describeCourse(server, "Maths 9b");
  const plan = {
    ...fillSeats(createRoom(12, 12), [studentId]),
    id: randomUUID(),
    courseId,
    name: "Hall",
    sharedFrom: null,
  };
  const device = await openDevice({
    route: `/plans/${plan.id}`,
    prepare: ({ actions }, payload) => actions.savePlan(payload),
    argument: plan,
    exposesPhotos: true,
  });
  const viewport = device.page.getByTestId("room-viewport");
  await dragElement(getSeat(device, 1, 1), viewport);
  const { x, y, width, height } = await viewport.boundingBox();

  await device.page.mouse.move(x + width - 24, y + height - 20);
  await expect(getSeat(device, 12, 12)).toBeInViewport({ ratio: 1 });
  await dropTile(device);

  await expect(getSeat(device, 12, 12)).toHaveAccessibleName(`${studentName}, row 12, seat 12`);
});
