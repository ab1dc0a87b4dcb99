import { groupByKey, reuseUnchanged } from "../collections";
import { compareNames } from "../names";
import { indexRecords } from "../sync/records";
import { EMPTY_CELLS, rebuildCells } from "./gradeCells";
import { buildRoster } from "./roster";

const DEFAULT_METADATA = {
  teacher: null,
  exposure: { photos: false, dateOfBirth: false, phone: false, email: false, guardian: false },
  colleagues: [],
  selectedTermId: null,
  lastSyncAt: null,
};

export const EMPTY_SNAPSHOT = {
  metadata: {},
  rosterRows: { terms: [], courses: [], students: [], enrollments: [], columns: [] },
  records: [],
  changes: [],
};

/** Indexes the stored state of the server. Whatever equals previousState keeps its identity. */
export function buildServerState(snapshot, previousState) {
  const metadata = { ...DEFAULT_METADATA, ...snapshot.metadata };
  metadata.colleagues = [...metadata.colleagues].sort((first, second) =>
    compareNames(first.displayName, second.displayName),
  );
  const roster = reuseUnchanged(previousState?.roster, buildRoster(snapshot.rosterRows));
  const untransferableIds = new Set(roster.terms.flatMap((term) => term.untransferableRecordIds));
  const recordsByKey = indexRecords(snapshot.records);
  const cells = rebuildCells({ roster, untransferableIds, recordsByKey }, EMPTY_CELLS, snapshot.records, []);
  return {
    metadata: reuseUnchanged(previousState?.metadata, metadata),
    roster,
    untransferableIds,
    cells: reuseUnchanged(previousState?.cells, cells),
    recordsByKey,
    recordsByEntity: groupByKey(snapshot.records, (record) => record.entity),
  };
}
