import { useCallback, useEffect, useState } from "react";
import { createStore, useStore } from "zustand";

import { playErrorHaptic, playLightHaptic, useSnackbar } from "../../../components";
import { useGradeEdits } from "./useGradeEdits";

/**
 * The state and actions of keypad entry. `students` are the rows in order, getCell({ studentId, columnId }) reads a
 * cell, and storeEdit({ studentId, columnId, value }) resolves when the value is stored.
 *
 * The state of selectionStore is the selected cell, { studentId, columnId, isAtEnd }, or null. Actions read the store and
 * not the rendered `selection`, so that two taps within one frame reach two cells.
 */
export function useGradeEntry({ students, columns, isReadOnly, getCell, storeEdit }) {
  const { hideSnackbar } = useSnackbar();
  const [selectionStore] = useState(() => createStore(() => null));
  const { getState: getSelection, setState: setSelection } = selectionStore;
  const selection = useStore(selectionStore);
  const { applyEdit, undoLastEdit, ...edits } = useGradeEdits({ getCell, storeEdit, onFailure: interruptEntry });

  const editableStudents = students.filter((student) => !student.isFlagged);
  const findStudentIndex = (studentId) => editableStudents.findIndex((student) => student.id === studentId);
  const studentIndex = findStudentIndex(selection?.studentId);
  const isSelectedColumn = ({ id, isFlagged }) => id === selection.columnId && !isFlagged;
  const column = isReadOnly || studentIndex < 0 ? undefined : columns.find(isSelectedColumn);

  // A sync can remove the selected student or column, or make the table read-only.
  const isSelectionStale = selection !== null && !column;
  useEffect(() => {
    if (isSelectionStale) setSelection(null);
  }, [isSelectionStale, setSelection]);

  const selectCell = useCallback(
    (studentId, columnId) => {
      // The snackbar would cover the keypad.
      hideSnackbar();
      setSelection({ studentId, columnId, isAtEnd: false });
    },
    [hideSnackbar, setSelection],
  );

  function interruptEntry() {
    playErrorHaptic();
    setSelection(null);
  }

  /** After the last student the value keys are off, so that one tap too many overwrites nothing. */
  function moveSelection(rowOffset) {
    const { studentId, columnId } = getSelection();
    const nextStudent = editableStudents[findStudentIndex(studentId) + rowOffset];
    setSelection({ studentId: nextStudent?.id ?? studentId, columnId, isAtEnd: !nextStudent && rowOffset > 0 });
  }

  function enterValue(value) {
    const target = getSelection();
    if (target === null || target.isAtEnd) return;
    playLightHaptic();
    applyEdit({ studentId: target.studentId, columnId: target.columnId, value });
    moveSelection(1);
  }

  function undoEntry() {
    const restoredCell = undoLastEdit();
    if (restoredCell) selectCell(restoredCell.studentId, restoredCell.columnId);
  }

  return {
    ...edits,
    selectionStore,
    selection: column ? selection : null,
    student: column && editableStudents[studentIndex],
    nextStudent: column && editableStudents[studentIndex + 1],
    // The only column of a table is also its column before a cell is selected.
    column: columns.length === 1 ? columns[0] : column,
    studentIndex,
    studentCount: editableStudents.length,
    getCell,
    selectCell,
    moveSelection,
    enterValue,
    undoEntry,
    closeKeypad: () => setSelection(null),
  };
}
