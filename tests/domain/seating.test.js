import {
  clearSeats,
  createRoom,
  fillSeats,
  listUnseatedStudents,
  rankTargetCourses,
  resizeRoom,
  retainStudents,
  seatStudent,
  suggestRoomSize,
  toggleSeat,
  unseatStudent,
  validatePlan,
} from "../../src/domain/seating";

const room = fillSeats(createRoom(2, 2), ["ada", "ben", "cem"]);

const listOccupants = ({ seats }) => seats.map((seat) => seat.studentId);
const createStudents = (...ids) => ids.map((id) => ({ id }));

describe("seatStudent", () => {
  test("moves a seated student to a free seat", () => {
    expect(listOccupants(seatStudent(room, "ada", 3))).toEqual([null, "ben", "cem", "ada"]);
  });

  test("swaps a seated student with the occupant", () => {
    expect(listOccupants(seatStudent(room, "ada", 2))).toEqual(["cem", "ben", "ada", null]);
  });

  test("unseats the occupant for an unseated student", () => {
    const changedRoom = seatStudent(room, "dora", 1);

    expect(listUnseatedStudents(changedRoom, createStudents("ben", "dora"))).toEqual([{ id: "ben" }]);
  });

  test("ignores a seat that is switched off", () => {
    expect(listOccupants(seatStudent(toggleSeat(room, 3), "ada", 3))).toEqual(["ada", "ben", "cem", null]);
  });
});

test("unseatStudent frees only that student's seat", () => {
  expect(listOccupants(unseatStudent(room, "ben"))).toEqual(["ada", null, "cem", null]);
});

test("switching a seat off unseats its occupant", () => {
  expect(toggleSeat(room, 0).seats[0]).toEqual({ row: 0, col: 0, active: false, studentId: null });
});

test("clearSeats keeps a seat switched off", () => {
  expect(clearSeats(toggleSeat(room, 3))).toEqual(toggleSeat(createRoom(2, 2), 3));
});

test("retainStudents frees the seats of all other students", () => {
  expect(listOccupants(retainStudents(room, ["ben", "dora"]))).toEqual([null, "ben", null, null]);
});

describe("resizeRoom", () => {
  test("keeps each student's row and column when the room grows", () => {
    expect(listOccupants(resizeRoom(room, 2, 3))).toEqual(["ada", "ben", null, "cem", null, null]);
  });

  test("unseats the students of a removed column", () => {
    expect(listOccupants(resizeRoom(room, 2, 1))).toEqual(["ada", "cem"]);
  });
});

describe("fillSeats", () => {
  test("skips seated students, occupied seats and seats that are off", () => {
    const partialRoom = toggleSeat(seatStudent(createRoom(1, 4), "ben", 0), 1);

    expect(listOccupants(fillSeats(partialRoom, ["ada", "ben", "cem"]))).toEqual(["ben", null, "ada", "cem"]);
  });

  test("leaves the last students unseated in a room that is too small", () => {
    expect(listOccupants(fillSeats(createRoom(1, 1), ["ada", "ben"]))).toEqual(["ada"]);
  });
});

test.each([
  [0, 4, 6],
  [24, 4, 6],
  [31, 6, 6],
  [60, 7, 9],
  [200, 12, 12],
])("suggestRoomSize gives %i students %i rows and %i columns", (studentCount, rows, cols) => {
  expect(suggestRoomSize(studentCount)).toEqual({ rows, cols });
});

test("rankTargetCourses puts the course with most students in common first", () => {
  const rosters = [
    { course: { id: "physics" }, students: createStudents("ada", "dora") },
    { course: { id: "maths" }, students: createStudents("ada", "ben") },
  ];

  expect(rankTargetCourses(room, rosters)).toMatchObject([
    { course: { id: "maths" }, commonStudentCount: 2 },
    { course: { id: "physics" }, commonStudentCount: 1 },
  ]);
});

describe("validatePlan", () => {
  const plan = { ...room, name: "Room 204" };
  const replaceLastSeat = (patch) => ({ seats: [...room.seats.slice(0, 3), { ...room.seats[3], ...patch }] });

  test("counts the name in code points", () => {
    expect(validatePlan({ ...plan, name: "🪑".repeat(80) })).toEqual({});
  });

  test.each([
    ["a blank name", { name: "  " }, { name: "plan_name_required" }],
    ["a name of 81 characters", { name: "x".repeat(81) }, { name: "plan_name_too_long" }],
    ["13 rows", createRoom(13, 1), { rows: "room_size_out_of_range" }],
    ["0 columns", createRoom(1, 0), { cols: "room_size_out_of_range" }],
    ["a missing seat", { seats: room.seats.slice(0, 3) }, { seats: "seats_invalid" }],
    ["a seat out of order", replaceLastSeat({ col: 0 }), { seats: "seats_invalid" }],
    ["a student with two seats", replaceLastSeat({ studentId: "ada" }), { seats: "seats_invalid" }],
    ["an occupied inactive seat", replaceLastSeat({ active: false, studentId: "dora" }), { seats: "seats_invalid" }],
  ])("rejects %s", (_, patch, expectedErrors) => {
    expect(validatePlan({ ...plan, ...patch })).toEqual(expectedErrors);
  });
});
