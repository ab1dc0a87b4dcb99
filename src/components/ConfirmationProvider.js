import { createContext, useCallback, useContext, useState } from "react";

import { ConfirmDialog } from "./ConfirmDialog";

const ConfirmationContext = createContext(null);

export function ConfirmationProvider({ children }) {
  const [request, setRequest] = useState(null);
  const requestConfirmation = useCallback(
    (dialogProps) => new Promise((resolve) => setRequest({ dialogProps, resolve })),
    [],
  );

  function resolveRequest(isConfirmed) {
    setRequest(null);
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {request && (
        <ConfirmDialog
          {...request.dialogProps}
          onConfirm={() => resolveRequest(true)}
          onCancel={() => resolveRequest(false)}
        />
      )}
    </ConfirmationContext>
  );
}

/** Returns requestConfirmation(dialogProps), which shows a ConfirmDialog and resolves to whether it was confirmed. */
export function useConfirmation() {
  return useContext(ConfirmationContext);
}
