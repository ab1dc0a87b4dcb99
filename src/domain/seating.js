import { MAX_PLAN_NAME_LENGTH, MAX_ROOM_SIZE } from "./limits";
import { countCodePoints } from "./text";

// A room is { rows, cols, seats }. Its seats are in row-major order, and row 0 is at the front.
// Every operation returns a new room and keeps any other field, so it applies to a plan as well.

export const MIN_ROOM_SIZE = 1;

const DEFAULT_ROOM_SIZE = { rows: 4, cols: 6 };
const MAX_SUGGESTED_ROW_COUNT = 7;

function mapSeats(room, transformSeat) {
  return { ...room, seats: room.seats.map(transformSeat) };
}

function isFreeSeat(seat) {
  return seat.active && seat.studentId === null;
}

export function createRoom(rows, cols) {
  const seats = Array.from({ length: rows * cols }, (_, seatIndex) => ({
    row: Math.floor(seatIndex / cols),
    col: seatIndex % cols,
    active: true,
    studentId: null,
  }));
  return { rows, cols, seats };
}

/** Returns the size of a room with a seat for each of `studentCount` students, up to the maximum size. */
export function suggestRoomSize(studentCount) {
  const limitSize = (size, minimum) => Math.min(Math.max(Math.ceil(size), minimum), MAX_ROOM_SIZE);
  const cols = limitSize(studentCount / MAX_SUGGESTED_ROW_COUNT, DEFAULT_ROOM_SIZE.cols);
  return { rows: limitSize(studentCount / cols, DEFAULT_ROOM_SIZE.rows), cols };
}

export function listSeatedStudentIds(room) {
  return room.seats.map((seat) => seat.studentId).filter((studentId) => studentId !== null);
}

export function listUnseatedStudents(room, students) {
  const seatedIds = new Set(listSeatedStudentIds(room));
  return students.filter((student) => !seatedIds.has(student.id));
}

export function countActiveSeats(room) {
  return room.seats.filter((seat) => seat.active).length;
}

export function countFreeSeats(room) {
  return room.seats.filter(isFreeSeat).length;
}

/** The occupant of `seatIndex` takes the student's previous seat, or becomes unseated when there is none. */
export function seatStudent(room, studentId, seatIndex) {
  const targetSeat = room.seats[seatIndex];
  if (!targetSeat.active) return room;
  return mapSeats(room, (seat) => {
    if (seat === targetSeat) return { ...seat, studentId };
    return seat.studentId === studentId ? { ...seat, studentId: targetSeat.studentId } : seat;
  });
}

export function unseatStudent(room, studentId) {
  return mapSeats(room, (seat) => (seat.studentId === studentId ? { ...seat, studentId: null } : seat));
}

/** Frees the seat of every student who is not in `studentIds`. */
export function retainStudents(room, studentIds) {
  const retainedIds = new Set(studentIds);
  return mapSeats(room, (seat) => (retainedIds.has(seat.studentId) ? seat : { ...seat, studentId: null }));
}

export function clearSeats(room) {
  return retainStudents(room, []);
}

export function toggleSeat(room, seatIndex) {
  return mapSeats(room, (seat, index) =>
    index === seatIndex ? { ...seat, active: !seat.active, studentId: null } : seat,
  );
}

export function resizeRoom(room, rows, cols) {
  const seats = createRoom(rows, cols).seats.map((seat) =>
    seat.row < room.rows && seat.col < room.cols ? room.seats[seat.row * room.cols + seat.col] : seat,
  );
  return { ...room, rows, cols, seats };
}

/** Assigns the free seats, from the front, to the unseated students in the order of `studentIds`. */
export function fillSeats(room, studentIds) {
  const seatedIds = new Set(listSeatedStudentIds(room));
  const queue = studentIds.filter((studentId) => !seatedIds.has(studentId));
  return mapSeats(room, (seat) => (isFreeSeat(seat) ? { ...seat, studentId: queue.shift() ?? null } : seat));
}

/** Fisher-Yates shuffle. `getRandomNumber` returns a number in [0, 1). */
export function shuffleStudentIds(studentIds, getRandomNumber) {
  const shuffledIds = [...studentIds];
  for (let index = shuffledIds.length - 1; index > 0; index -= 1) {
    const swapIndex = Math.floor(getRandomNumber() * (index + 1));
    [shuffledIds[index], shuffledIds[swapIndex]] = [shuffledIds[swapIndex], shuffledIds[index]];
  }
  return shuffledIds;
}

export function areRoomsEqual(first, second) {
  return (
    first.rows === second.rows &&
    first.cols === second.cols &&
    first.seats.every(
      (seat, index) => seat.active === second.seats[index].active && seat.studentId === second.seats[index].studentId,
    )
  );
}

/** Adds `commonStudentCount` to each `{ course, students }` and sorts by it, highest first. Ties keep their order. */
export function rankTargetCourses(room, rosters) {
  return rosters
    .map(({ course, students }) => ({
      course,
      students,
      commonStudentCount: students.length - listUnseatedStudents(room, students).length,
    }))
    .sort((first, second) => second.commonStudentCount - first.commonStudentCount);
}

function isValidRoomSize(size) {
  return Number.isInteger(size) && size >= MIN_ROOM_SIZE && size <= MAX_ROOM_SIZE;
}

function hasValidSeats(room) {
  const seatedIds = listSeatedStudentIds(room);
  return (
    room.seats.length === room.rows * room.cols &&
    room.seats.every((seat, index) => seat.row === Math.floor(index / room.cols) && seat.col === index % room.cols) &&
    room.seats.every((seat) => seat.active || seat.studentId === null) &&
    new Set(seatedIds).size === seatedIds.length
  );
}

/** Returns an error code for each invalid field of a plan's payload; the object is empty when the payload is valid. */
export function validatePlan(payload) {
  const errors = {};
  if (payload.name.trim() === "") errors.name = "plan_name_required";
  if (countCodePoints(payload.name) > MAX_PLAN_NAME_LENGTH) errors.name = "plan_name_too_long";
  if (!isValidRoomSize(payload.rows)) errors.rows = "room_size_out_of_range";
  if (!isValidRoomSize(payload.cols)) errors.cols = "room_size_out_of_range";
  if (!hasValidSeats(payload)) errors.seats = "seats_invalid";
  return errors;
}
