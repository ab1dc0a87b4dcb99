import assert from "node:assert/strict";
import { getValue, listChangedKeys } from "../values";

function listAddedRows(previousRows, nextRows) {
  return nextRows.filter((row) => !previousRows.some(({ id }) => id === row.id));
}

/** Checks that the exchange overwrites no grade silently, on either side. states is the history, oldest first. */
export function createExchangeOracle(states, trace) {
  const reconciledStates = new Set([states[0]]);
  const settledStates = new Set([states[0]]);
  const authorIdsByKey = new Map();
  const recentlyImportedTotalKeys = new Set();
  const unresolvedOutcomes = [];

  /** One side's values of a grade, since the last of candidateStates in which both sides were equal. */
  function listValuesSinceAgreement(side, key, candidateStates) {
    const isAgreed = (state) =>
      candidateStates.has(state) && getValue(state.serverValues, key) === getValue(state.schoolSystemGrades, key);
    return states.slice(states.findLastIndex(isAgreed)).map((state) => getValue(state[side], key));
  }

  function checkImports(previousState, nextState) {
    for (const key of listChangedKeys(previousState.schoolSystemGrades, nextState.schoolSystemGrades)) {
      const [replacedValue, value] = [previousState, nextState].map((state) => getValue(state.schoolSystemGrades, key));
      // A failed reconciliation leaves its write pending, even if the server has since returned to the old value.
      const serverValues = listValuesSinceAgreement("serverValues", key, settledStates);
      trace.addLine(`  the school system takes ${value} for ${key}`);
      assert(serverValues.includes(value), `The school system received the outdated value ${value} for ${key}`);
      assert(serverValues.includes(replacedValue), `Unseen overwrite of the office's ${replacedValue} in ${key}`);
    }
    for (const key of listChangedKeys(previousState.schoolSystemTotals, nextState.schoolSystemTotals)) {
      trace.addLine(`  the school system takes ${nextState.schoolSystemTotals[key] ?? 0} for ${key}`);
      recentlyImportedTotalKeys.add(key);
    }
  }

  function checkServerWrite(key, previousState, nextState) {
    const [replacedValue, value] = [previousState, nextState].map((state) => getValue(state.serverValues, key));
    const authorId = authorIdsByKey.get(key);
    const hasLateConflict = listAddedRows(previousState.lateConflicts, nextState.lateConflicts).some(
      (conflict) => conflict.key === key && conflict.value === replacedValue && conflict.teacherId === authorId,
    );
    trace.addLine(`  the server takes ${value} for ${key}${hasLateConflict ? " (late conflict)" : ""}`);
    if (hasLateConflict) trace.countEvent("late conflict");
    assert(value === getValue(nextState.schoolSystemGrades, key), `${value} for ${key} is not the school system's`);
    assert(
      !authorId ||
        hasLateConflict ||
        listValuesSinceAgreement("schoolSystemGrades", key, reconciledStates).includes(replacedValue),
      `Lost edit: the exchange replaced ${replacedValue} in ${key} without a late conflict for teacher ${authorId}`,
    );
    authorIdsByKey.delete(key);
  }

  return {
    /** Each has the isIncluded that an administrator who asks the office would enter. */
    unresolvedOutcomes,
    checkImports,
    recordWrite: ({ key, teacherId }) => authorIdsByKey.set(key, teacherId),

    checkReconciliation(previousState, nextState, isSuccessful) {
      // An unknown outcome concerns the write that the previous reconciliation left pending.
      const outcomes = listAddedRows(previousState.unknownOutcomes, nextState.unknownOutcomes)
        .map((outcome) => ({ ...outcome, isIncluded: recentlyImportedTotalKeys.has(outcome.key) }))
        .sort((first, second) => first.key.localeCompare(second.key));
      unresolvedOutcomes.push(...outcomes);
      recentlyImportedTotalKeys.clear();

      checkImports(previousState, nextState);
      for (const key of listChangedKeys(previousState.serverValues, nextState.serverValues)) {
        checkServerWrite(key, previousState, nextState);
      }
      reconciledStates.add(nextState);
      if (isSuccessful) settledStates.add(nextState);
    },
  };
}
