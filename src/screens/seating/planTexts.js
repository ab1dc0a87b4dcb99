import { listUnseatedStudents } from "../../domain/seating";

export function formatSeatedCount(room, students, t) {
  const seatedCount = students.length - listUnseatedStudents(room, students).length;
  return t("seating.seatedCount", { seatedCount, studentCount: students.length });
}

export function formatCapacity(seatCount, studentCount, t) {
  return `${t("seating.seatCount", { count: seatCount })} · ${t("courses.studentCount", { count: studentCount })}`;
}
