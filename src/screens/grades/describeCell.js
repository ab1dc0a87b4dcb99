import { formatGrade } from "../../domain/grades";
import { formatFullName } from "../../domain/names";

/** The statuses of a cell, each a key of the texts in courses.status. `cell` is undefined for an untouched blank. */
function listCellStatuses(cell) {
  if (!cell) return [];
  return [
    cell.dirty && "pending",
    cell.hasConflict && "conflict",
    cell.hasRejection && "rejected",
    !cell.isTransferable && "notTransferable",
  ].filter(Boolean);
}

/** The accessible name of a cell: "Mia Keller, Test 2: 2−, Not synced yet". */
export function describeCell({ student, column, cell }, t) {
  const valueText = formatGrade(cell?.value) || t("grades.noGrade");
  const statusTexts = listCellStatuses(cell).map((status) => t(`courses.status.${status}`));
  return [formatFullName(student), `${column.title}: ${valueText}`, ...statusTexts].join(", ");
}
