import { listPartialGrades } from "../../../src/domain/sync/records";

test("each index of a group's arrays becomes one partial grade", () => {
  const sharedFields = { columnId: "test", author: "Jan Vogel" };
  const group = {
    ...sharedFields,
    studentIds: ["mia", "ben"],
    values: ["2+", "4"],
    versions: [12, 15],
    updatedAtSeconds: [1791187200, 1791273601],
  };

  expect(listPartialGrades({ partialGradeGroups: [group] })).toEqual([
    { ...sharedFields, studentId: "mia", value: "2+", version: 12, updatedAt: "2026-10-05T08:00:00.000Z" },
    { ...sharedFields, studentId: "ben", value: "4", version: 15, updatedAt: "2026-10-06T08:00:01.000Z" },
  ]);
});
