import { useState } from "react";

import { Banner, Button, ConfirmDialog } from "../../components";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useDeviceStore } from "../../hooks/useDeviceStore";
import { useTranslation } from "../../i18n";

/** Offers the wipe when the data cannot be opened. */
export function WipeButton({ label, message }) {
  const { t, formatError } = useTranslation();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const wipe = useAsyncAction(useDeviceStore((state) => state.unpairAndWipe));
  return (
    <>
      <Button variant="text" label={label} isCompact onPress={() => setIsDialogVisible(true)} />
      <ConfirmDialog
        visible={isDialogVisible}
        title={t("lock.wipe.title")}
        message={message}
        confirmLabel={t("lock.wipe.confirm")}
        isDestructive
        isLoading={wipe.isRunning}
        onConfirm={() => wipe.runAction()}
        onCancel={() => setIsDialogVisible(false)}
      >
        {wipe.error && <Banner tone="error" message={formatError(wipe.error)} />}
      </ConfirmDialog>
    </>
  );
}
