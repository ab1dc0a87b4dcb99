import { useEffect, useRef, useState } from "react";

import { useSnackbar } from "../../../components";
import { useStores } from "../../../hooks/useStores";

function excludeCell(failures, { studentId, columnId }) {
  return failures.filter(({ edit }) => edit.studentId !== studentId || edit.columnId !== columnId);
}

/**
 * Stores edits, each { studentId, columnId, value }, and keeps their undo history. An edit that could not be stored
 * stays in `failures`, as { edit, error }, until its cell is edited again.
 */
export function useGradeEdits({ getCell, storeEdit, onFailure }) {
  const inverseEdits = useRef([]);
  const [canUndo, setCanUndo] = useState(false);
  const [failures, setFailures] = useState([]);
  const { showError } = useSnackbar();
  const { syncStore } = useStores();
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  // A sync can replace a cell's value with a colleague's, which an undo would overwrite without a conflict.
  useEffect(() => {
    return syncStore.subscribe(({ step }, previousState) => {
      if (step === previousState.step) return;
      inverseEdits.current = [];
      setCanUndo(false);
    });
  }, [syncStore]);

  async function saveEdit(edit) {
    setFailures((current) => excludeCell(current, edit));
    try {
      await storeEdit(edit);
    } catch (error) {
      setFailures((current) => [...excludeCell(current, edit), { edit, error }]);
      onFailure();
      // The teacher has left the table that would show the failure.
      if (!isMounted.current) showError(error);
    }
  }

  function applyEdit(edit) {
    inverseEdits.current.push({ ...edit, value: getCell(edit)?.value ?? null });
    setCanUndo(true);
    saveEdit(edit);
  }

  /** Returns the edit that restores the previous value, or undefined when the history is empty. */
  function undoLastEdit() {
    const inverseEdit = inverseEdits.current.pop();
    setCanUndo(inverseEdits.current.length > 0);
    if (inverseEdit) saveEdit(inverseEdit);
    return inverseEdit;
  }

  function retryFailures() {
    failures.forEach(({ edit }) => saveEdit(edit));
  }

  return { canUndo, failures, applyEdit, undoLastEdit, retryFailures };
}
