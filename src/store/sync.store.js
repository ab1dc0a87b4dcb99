import { createStore } from "zustand/vanilla";

import { convertToAppError } from "../domain/errors";

const IDLE_STATE = {
  step: null,
  progress: { completedCount: 0, totalCount: 0 },
  summary: null,
  error: null,
  canRetry: false,
};

export function createSyncStore({ syncService, wipeService, network, dataStore }) {
  // The password is kept, outside the store's state, only from a sync's start until its one retry is over.
  let retryCredentials = null;
  // The summary covers the interrupted attempts too, such as the one before a second sign-in.
  let appliedCount = 0;

  function createSummary(photoCounts) {
    const { courses, termsById } = dataStore.getState().view.serverState.roster;
    return {
      appliedCount,
      courseCount: courses.filter((course) => !course.isFlagged && termsById[course.termId].isCurrent).length,
      ...photoCounts,
    };
  }

  return createStore((set, get) => {
    async function runSync(credentials) {
      const signal = wipeService.getAbortSignal();
      const setUnlessWiped = (state) => signal.aborted || set(state);
      const { reloadChanges, reloadSnapshot } = dataStore.getState();
      set({ ...IDLE_STATE, step: "signIn" });
      try {
        const photoCounts = await syncService.runSync(credentials, {
          reportProgress: (step, completedCount, totalCount) =>
            setUnlessWiped({ step, progress: { completedCount, totalCount } }),
          reportApplied: (changeCount) => (appliedCount += changeCount),
          reloadChanges,
          reloadSnapshot,
        });
        setUnlessWiped({ ...IDLE_STATE, summary: createSummary(photoCounts) });
        appliedCount = 0;
      } catch (error) {
        const canRetry = retryCredentials !== null && error.details?.status >= 500;
        setUnlessWiped({ ...IDLE_STATE, error: convertToAppError(error), canRetry });
      }
      if (!get().canRetry) retryCredentials = null;
    }

    function clearState() {
      retryCredentials = null;
      appliedCount = 0;
      set(IDLE_STATE);
    }

    return {
      ...IDLE_STATE,
      isOnline: true,
      lastSyncAt: null,
      checkConnection: async () => set({ isOnline: await network.checkConnection() }),
      watchConnection: () => network.subscribe((isOnline) => set({ isOnline })),
      handleWipe: clearState,

      async startSync(credentials) {
        if (get().step) return;
        retryCredentials = credentials;
        await runSync(credentials);
      },

      async retrySync() {
        if (!get().canRetry) return;
        const credentials = retryCredentials;
        retryCredentials = null;
        await runSync(credentials);
      },

      /** Dismisses the summary or the error. A running sync continues. */
      resetSync() {
        if (!get().step) clearState();
      },

      clearCredentials() {
        retryCredentials = null;
        set({ canRetry: false });
      },
    };
  });
}
