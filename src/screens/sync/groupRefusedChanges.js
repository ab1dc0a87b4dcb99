import { groupByKey } from "../../domain/collections";

function getGroupName(item) {
  if (item.code === "term_locked" && item.refusalCode === "term_locked") return "locked";
  return item.isTermReopened && !item.hasNewerServerValue ? "reopened" : "individual";
}

/**
 * A term lock rejects dozens of changes for one reason, so they share one explanation and one action. Returns the items
 * whose term is still `locked`, those that can be reapplied together (`reopened`), and the `individual` decisions.
 */
export function groupRefusedChanges(refusedChanges) {
  return { locked: [], reopened: [], individual: [], ...groupByKey(refusedChanges, getGroupName) };
}
