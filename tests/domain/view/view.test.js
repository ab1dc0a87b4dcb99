import * as fc from "fast-check";

import { buildServerState, EMPTY_SNAPSHOT } from "../../../src/domain/view/serverState";
import { buildView } from "../../../src/domain/view/view";

const STUDENT_IDS = Array.from({ length: 30 }, (_, index) => `student-${index}`);

function createServerState(records = []) {
  const rosterRows = {
    terms: [{ id: "term", untransferableRecordIds: [] }],
    courses: [{ id: "maths", name: "Maths", termId: "term", serverVersion: 7 }],
    students: STUDENT_IDS.map((id) => ({ id, firstName: "Alex", lastName: id })),
    enrollments: STUDENT_IDS.map((studentId) => ({ courseId: "maths", studentId, isFlagged: false })),
    columns: [{ id: "test", courseId: "maths", order: 1, isTransferable: true }],
  };
  return buildServerState({ ...EMPTY_SNAPSHOT, rosterRows, records });
}

function createChange({ entity = "partialGrade", studentId, state = "pending", payload = { value: "2" } }) {
  const recordId = `${entity === "partialGrade" ? "test" : "maths"}:${studentId}`;
  return { entity, recordId, courseId: "maths", state, payload };
}

function listCells({ gradebooks: [{ partialGrades, reportGrades }] }) {
  return STUDENT_IDS.map((id) => [partialGrades[id]?.test, reportGrades[id]]);
}

test("a view built from its predecessor has the same cells as one built without it", () => {
  const serverState = createServerState([
    { entity: "partialGrade", recordId: "test:student-0", payload: { value: "4" }, version: 3 },
  ]);
  const changes = fc.record({
    entity: fc.constantFrom("partialGrade", "reportGrade"),
    studentId: fc.constantFrom(...STUDENT_IDS.slice(0, 2)),
    state: fc.constantFrom("pending", "sent", "conflict", "rejected"),
    payload: fc.constantFrom(null, { value: "1" }, { value: "2" }),
  });
  const queueHistories = fc
    .array(changes.map(createChange), { maxLength: 8 })
    .chain((allChanges) => fc.array(fc.subarray(allChanges), { minLength: 2 }));
  const property = fc.property(queueHistories, (queues) => {
    const view = queues.reduce((previousView, queue) => buildView(serverState, queue, previousView), undefined);

    expect(listCells(view)).toEqual(listCells(buildView(serverState, queues.at(-1))));
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});

test("an edit builds one cell, whatever the number of pending changes", () => {
  const serverState = createServerState();
  const [newChange, ...pendingChanges] = STUDENT_IDS.map((studentId) => createChange({ studentId }));
  const previousView = buildView(serverState, pendingChanges);
  const recordLookupSpy = jest.spyOn(serverState.recordsByKey, "get");

  buildView(serverState, [...pendingChanges, newChange], previousView);

  expect(recordLookupSpy.mock.calls).toEqual([["partialGrade/test:student-0"]]);
});
