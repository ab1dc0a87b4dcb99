import { queueEdits } from "../../../src/domain/sync/changeQueue";
import { indexRecords } from "../../../src/domain/sync/records";

const TARGET = { entity: "partialGrade", recordId: "test-1:mia" };
const EDIT = { ...TARGET, id: "edit-1", payload: { value: "1" }, seenPayload: { value: "2" }, seenVersion: 5 };

test("an edit keeps the version that it saw when a sync has just stored another value", () => {
  const recordsByKey = indexRecords([{ ...TARGET, payload: { value: "4" }, version: 6 }]);

  expect(queueEdits([], [EDIT], recordsByKey)).toMatchObject([{ baseVersion: 5 }]);
});

test("an edit takes the newer version when a sync has just stored the value that it saw", () => {
  const recordsByKey = indexRecords([{ ...TARGET, payload: { value: "2" }, version: 6 }]);

  expect(queueEdits([], [EDIT], recordsByKey)).toMatchObject([{ baseVersion: 6 }]);
});

test("an edit replaces a pending change and keeps its baseVersion", () => {
  const pendingChange = { ...TARGET, id: "change-1", payload: { value: "2" }, state: "pending", baseVersion: 3 };

  expect(queueEdits([pendingChange], [EDIT], new Map())).toMatchObject([{ id: "edit-1", baseVersion: 3 }]);
});

test("an edit supersedes a conflict of its record", () => {
  const conflict = { ...TARGET, id: "change-1", payload: { value: "3" }, state: "conflict", baseVersion: 3 };

  expect(queueEdits([conflict], [EDIT], new Map())).toMatchObject([{ id: "edit-1", baseVersion: 5 }]);
});
