import { useState } from "react";

import { useAsyncAction } from "../hooks/useAsyncAction";
import { useTranslation } from "../i18n";
import { Banner } from "./Banner";
import { Button } from "./Button";
import { ConfirmDialog } from "./ConfirmDialog";

/** A text button that runs the async action after a confirmation. The dialog shows the action's progress and error. */
export function DestructiveActionButton({ label, action, ...dialogProps }) {
  const { formatError } = useTranslation();
  const { runAction, isRunning, error } = useAsyncAction(action);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  return (
    <>
      <Button variant="text" isCompact label={label} onPress={() => setIsDialogVisible(true)} />
      {isDialogVisible && (
        <ConfirmDialog
          {...dialogProps}
          isDestructive
          isLoading={isRunning}
          onConfirm={() => runAction()}
          onCancel={() => setIsDialogVisible(false)}
        >
          {error && <Banner tone="error" message={formatError(error)} />}
        </ConfirmDialog>
      )}
    </>
  );
}
