import { formatAbsenceKey, formatCellKey, indexValues, sumTotals } from "../values";

function checkDeviceAgreement({ server, officeAbsences }, device, state) {
  const view = device.getView();
  const isClassTeacher = device.teacher === server.teachers[0];
  const visibleAbsences = state.absences.filter((row) => isClassTeacher || row.course_id === server.school.courseId);
  const indexAbsences = (absences) => indexValues(absences.map((absence) => [formatAbsenceKey(absence.id), absence]));

  expect({
    name: device.name,
    grades: indexValues(server.school.cells.map((cell) => [formatCellKey(cell), device.getCell(cell)])),
    absences: indexAbsences(view.absences),
    externalTotals: sumTotals(view.serverState.roster.terms[0].externalAbsenceTotals),
    queueItems: device.listQueueItems(),
  }).toEqual({
    name: device.name,
    grades: state.schoolSystemGrades,
    absences: indexAbsences(visibleAbsences),
    externalTotals: sumTotals(isClassTeacher ? officeAbsences : []),
    queueItems: [],
  });
}

/** Checks that the school system, the server and every device agree, and that each absence hour counts once. */
export function checkAgreement(simulation, state) {
  const serverGrades = simulation.server.school.cells
    .map(formatCellKey)
    .map((key) => [key, { value: state.serverValues[key] }]);
  const teacherAbsences = state.absences.map(({ student_id: studentId, hours, excused }) => ({
    studentId,
    hours,
    unexcusedHours: excused ? 0 : hours,
  }));

  expect(state).toEqual({
    ...state,
    schoolSystemGrades: indexValues(serverGrades),
    schoolSystemTotals: sumTotals([...teacherAbsences, ...simulation.officeAbsences]),
    lateConflicts: [],
    unknownOutcomes: [],
  });
  simulation.devices.forEach((device) => checkDeviceAgreement(simulation, device, state));
}
