import { useMemo } from "react";

import { selectExternalAbsenceTotals, sumTotalsByStudent } from "../domain/view/selectors";
import { useView } from "./useView";

/** { studentId: { hours, unexcusedHours } } that the school system counts beyond the dated entries. */
export function useExternalAbsenceTotals(courseId) {
  const totals = useView((view) => selectExternalAbsenceTotals(view, courseId));
  return useMemo(() => sumTotalsByStudent(totals), [totals]);
}
