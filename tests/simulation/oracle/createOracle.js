import { createEditOracle } from "./createEditOracle";
import { createExchangeOracle } from "./createExchangeOracle";
import { createUploadOracle } from "./createUploadOracle";

/**
 * Checks the invariant of docs/sync.md from what teachers enter and see, the uploads, PostgreSQL and the school system.
 * It compares values, and uses neither the app's base versions nor any merge rule of the product.
 */
export async function createOracle(server, trace) {
  const states = [await server.readState()];
  const uploads = createUploadOracle(trace);
  const exchange = createExchangeOracle(states, trace);

  /** Resolves to the states before and after the step that has just run. */
  async function recordState() {
    states.push(await server.readState());
    return states.slice(-2);
  }

  return {
    edits: createEditOracle(states),
    uploads,
    unresolvedOutcomes: exchange.unresolvedOutcomes,
    recordState,
    checkReconciliation: async ({ isSuccessful }) =>
      exchange.checkReconciliation(...(await recordState()), isSuccessful),
    checkDelayedImports: async () => exchange.checkImports(...(await recordState())),

    async checkUpload(changes) {
      uploads.checkUpload(changes, ...(await recordState())).forEach(exchange.recordWrite);
    },
  };
}
