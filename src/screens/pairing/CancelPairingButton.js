import { useState } from "react";

import { Banner, Button, ConfirmDialog } from "../../components";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useDeviceStore } from "../../hooks/useDeviceStore";
import { useTranslation } from "../../i18n";

export function CancelPairingButton() {
  const { t, formatError } = useTranslation();
  const cancellation = useAsyncAction(useDeviceStore((state) => state.cancelPairing));
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  return (
    <>
      <Button variant="text" isCompact label={t("pairing.cancel.action")} onPress={() => setIsDialogVisible(true)} />
      <ConfirmDialog
        visible={isDialogVisible}
        title={t("pairing.cancel.title")}
        message={t("pairing.cancel.message")}
        confirmLabel={t("pairing.cancel.confirm")}
        cancelLabel={t("pairing.cancel.keepWaiting")}
        isDestructive
        isLoading={cancellation.isRunning}
        onConfirm={() => cancellation.runAction()}
        onCancel={() => setIsDialogVisible(false)}
      >
        {cancellation.error && <Banner tone="error" message={formatError(cancellation.error)} />}
      </ConfirmDialog>
    </>
  );
}
