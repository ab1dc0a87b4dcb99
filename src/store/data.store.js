import { createStore } from "zustand/vanilla";

import { queueEdits } from "../domain/sync/changeQueue";
import { buildServerState, EMPTY_SNAPSHOT } from "../domain/view/serverState";
import { buildView } from "../domain/view/view";

/** The database's content in memory. Its view also shows the edits whose transactions are still running. */
export function createDataStore({ changeService, snapshotService, wipeService }) {
  let serverState = buildServerState(EMPTY_SNAPSHOT);
  let storedChanges = [];
  const unsavedEditGroups = new Set();

  const addEdits = (changes, edits) => queueEdits(changes, edits, serverState.recordsByKey);

  return createStore((set, get) => {
    function publishView() {
      set({ view: buildView(serverState, [...unsavedEditGroups].reduce(addEdits, storedChanges), get().view) });
    }

    async function applyUnlessWiped(databaseCall, applyResult) {
      const signal = wipeService.getAbortSignal();
      const result = await databaseCall;
      if (!signal.aborted) applyResult(result);
    }

    function applySnapshot(snapshot) {
      serverState = buildServerState(snapshot, serverState);
      applyChanges(snapshot.changes);
    }

    function applyChanges(changes) {
      storedChanges = changes;
      publishView();
    }

    const reloadSnapshot = () => applyUnlessWiped(snapshotService.loadSnapshot(), applySnapshot);

    return {
      view: buildView(serverState, storedChanges),
      reloadSnapshot,
      reloadChanges: () => applyUnlessWiped(snapshotService.loadChanges(), applyChanges),
      discardChanges: (changeIds) => changeService.discardChanges(changeIds).then(reloadSnapshot),
      restoreChange: (change) => changeService.restoreChange(change).then(get().reloadChanges),
      selectTerm: (selectedTermId) => snapshotService.saveMetadata({ selectedTermId }).then(reloadSnapshot),

      async saveEdits(edits) {
        unsavedEditGroups.add(edits);
        publishView();
        try {
          // The view already shows these edits, so storing them needs no new view.
          await applyUnlessWiped(changeService.saveEdits(edits), () => {
            storedChanges = addEdits(storedChanges, edits);
            unsavedEditGroups.delete(edits);
          });
        } finally {
          if (unsavedEditGroups.delete(edits)) publishView();
        }
      },

      clearData() {
        unsavedEditGroups.clear();
        applySnapshot(EMPTY_SNAPSHOT);
      },
    };
  });
}
