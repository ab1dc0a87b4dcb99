import { useCallback, useRef, useState } from "react";

/**
 * The selected cell as { studentId, columnId, isAtEnd }, or null. getSelection() also reflects a change that has not
 * rendered yet, so that two taps within one frame reach two cells.
 */
export function useSelection() {
  const [selection, setRenderedSelection] = useState(null);
  const latestSelection = useRef(null);

  const setSelection = useCallback((nextSelection) => {
    latestSelection.current = nextSelection;
    setRenderedSelection(nextSelection);
  }, []);

  return { selection, setSelection, getSelection: () => latestSelection.current };
}
