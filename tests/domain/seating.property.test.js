import * as fc from "fast-check";

import {
  clearSeats,
  countActiveSeats,
  createRoom,
  fillSeats,
  listSeatedStudentIds,
  listUnseatedStudents,
  resizeRoom,
  seatStudent,
  shuffleStudentIds,
  suggestRoomSize,
  toggleSeat,
  unseatStudent,
  validatePlan,
} from "../../src/domain/seating";

fc.configureGlobal({ seed: 204, numRuns: 200 });

const students = Array.from({ length: 30 }, (_, index) => ({ id: `student-${index}` }));
const studentIds = students.map((student) => student.id);

const sizeArbitrary = fc.integer({ min: 1, max: 12 });
const studentIdArbitrary = fc.constantFrom(...studentIds);
const operationArbitrary = fc.oneof(
  fc.tuple(studentIdArbitrary, fc.nat()).map(
    ([studentId, index]) =>
      (room) =>
        seatStudent(room, studentId, index % room.seats.length),
  ),
  studentIdArbitrary.map((studentId) => (room) => unseatStudent(room, studentId)),
  fc.nat().map((index) => (room) => toggleSeat(room, index % room.seats.length)),
  fc.tuple(sizeArbitrary, sizeArbitrary).map(
    ([rows, cols]) =>
      (room) =>
        resizeRoom(room, rows, cols),
  ),
  fc.shuffledSubarray(studentIds).map((ids) => (room) => fillSeats(room, ids)),
  fc.constant(clearSeats),
);
const roomArbitrary = fc
  .tuple(sizeArbitrary, sizeArbitrary, fc.array(operationArbitrary, { maxLength: 30 }))
  .map(([rows, cols, operations]) =>
    operations.reduce((room, applyOperation) => applyOperation(room), fillSeats(createRoom(rows, cols), studentIds)),
  );

const sortIds = (ids) => [...ids].sort();

test("a student never has two seats", () => {
  fc.assert(
    fc.property(roomArbitrary, (room) => {
      const seatedIds = listSeatedStudentIds(room);

      expect(seatedIds).toEqual([...new Set(seatedIds)]);
    }),
  );
});

test("no operation loses a student", () => {
  fc.assert(
    fc.property(roomArbitrary, (room) => {
      const visibleIds = room.seats.filter((seat) => seat.active && seat.studentId).map((seat) => seat.studentId);
      const unseatedIds = listUnseatedStudents(room, students).map((student) => student.id);

      expect(sortIds([...visibleIds, ...unseatedIds])).toEqual(sortIds(studentIds));
    }),
  );
});

test("every sequence of operations gives a valid plan", () => {
  fc.assert(
    fc.property(roomArbitrary, (room) => {
      expect(validatePlan({ ...room, name: "Room 204" })).toEqual({});
    }),
  );
});

test("moving a seated student unseats nobody", () => {
  fc.assert(
    fc.property(roomArbitrary, fc.nat(), fc.nat(), (room, studentIndex, seatIndex) => {
      const seatedIds = listSeatedStudentIds(room);
      fc.pre(seatedIds.length > 0);

      const changedRoom = seatStudent(room, seatedIds[studentIndex % seatedIds.length], seatIndex % room.seats.length);

      expect(sortIds(listSeatedStudentIds(changedRoom))).toEqual(sortIds(seatedIds));
    }),
  );
});

test("a fill seats as many students as there are active seats", () => {
  fc.assert(
    fc.property(roomArbitrary, (room) => {
      const expectedCount = Math.min(countActiveSeats(room), students.length);

      expect(listSeatedStudentIds(fillSeats(room, studentIds))).toHaveLength(expectedCount);
    }),
  );
});

test("a shuffle is a permutation", () => {
  const randomNumberArbitrary = fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true });
  fc.assert(
    fc.property(fc.infiniteStream(randomNumberArbitrary), (randomNumbers) => {
      const shuffledIds = shuffleStudentIds(studentIds, () => randomNumbers.next().value);

      expect(sortIds(shuffledIds)).toEqual(sortIds(studentIds));
    }),
  );
});

test("the suggested room has a seat for each of up to 144 students", () => {
  fc.assert(
    fc.property(fc.nat(144), (studentCount) => {
      const { rows, cols } = suggestRoomSize(studentCount);

      expect(rows * cols).toBeGreaterThanOrEqual(studentCount);
    }),
  );
});
