import { formatFullName } from "../../../domain/names";

/** The seat as a screen reader names it. */
export function describeSeat({ row, col, active }, student, t) {
  const content = student ? formatFullName(student) : t(active ? "seating.seat.free" : "seating.seat.off");
  return t("seating.seat.label", { content, row: row + 1, col: col + 1 });
}

export function describeUnseatedStudent(student, t) {
  return t("seating.seat.unseatedLabel", { name: formatFullName(student) });
}
