import assert from "node:assert/strict";
import { formatKey, formatValue, getValue } from "../values";

function readStoredValue(device, key) {
  const records = [...device.getView().serverState.recordsByKey.values()];
  return formatValue(records.find((record) => formatKey(record) === key)?.payload);
}

/** Checks that no device loses an edit. states is the history of the server, oldest first. */
export function createEditOracle(states) {
  const ledgers = new Map();

  function getLedger(device) {
    if (!ledgers.has(device)) {
      ledgers.set(device, { unsettledValues: new Map(), runningActions: new Set(), syncedStateIndex: 0 });
    }
    return ledgers.get(device);
  }

  // An edit that returns a record to the server's value, as of the device's last sync or later, needs no change.
  function isServerValue(device, key, value) {
    const recentStates = states.slice(getLedger(device).syncedStateIndex);
    const wasOnServer = recentStates.some((state) => getValue(state.serverValues, key) === value);
    return wasOnServer && readStoredValue(device, key) === value;
  }

  function applyAction({ unsettledValues }, { key, value, isDiscard }) {
    if (!isDiscard) unsettledValues.set(key, value);
    else if (unsettledValues.get(key) === value) unsettledValues.delete(key);
  }

  return {
    /** action is { key, value, isDiscard }. Returns the function to call when the app has stored or refused it. */
    startAction(device, action) {
      const ledger = getLedger(device);
      ledger.runningActions.add(action);
      return (isStored) => {
        ledger.runningActions.delete(action);
        if (isStored) applyAction(ledger, action);
      };
    },

    /** Returns the function to call when the sync has succeeded. */
    startSync(device) {
      const stateIndex = states.length - 1;
      return () => {
        getLedger(device).syncedStateIndex = stateIndex;
      };
    },

    /** An edit is acknowledged with its commit, but a discard only later, so a running one may have taken effect. */
    recordTermination(device) {
      const ledger = getLedger(device);
      for (const action of ledger.runningActions) {
        if (action.isDiscard) applyAction(ledger, action);
      }
      ledger.runningActions.clear();
    },

    recordResults(device, changes) {
      const { unsettledValues } = getLedger(device);
      for (const change of changes.filter(({ result }) => result.status === "applied")) {
        const key = formatKey(change);
        if (unsettledValues.get(key) === formatValue(change.payload)) unsettledValues.delete(key);
      }
    },

    checkDevice(device) {
      const { unsettledValues, runningActions } = getLedger(device);
      const queueItems = device.listQueueItems();
      for (const [key, value] of unsettledValues) {
        if ([...runningActions].some((action) => action.key === key)) continue;
        if (queueItems.some((item) => item.key === key && item.value === value)) continue;
        assert(isServerValue(device, key, value), `Lost edit: ${device.name} no longer shows ${value} for ${key}`);
        unsettledValues.delete(key);
      }
    },
  };
}
