import { useView } from "./useView";

export function useStudent(studentId) {
  return useView((view) => view.serverState.roster.studentsById[studentId]);
}
