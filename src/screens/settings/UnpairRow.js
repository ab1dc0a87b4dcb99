import { useState } from "react";

import { Banner, Button, ConfirmDialog, useSnackbar } from "../../components";
import { useChangeQueue } from "../../hooks/useChangeQueue";
import { useDeviceStore } from "../../hooks/useDeviceStore";
import { useTranslation } from "../../i18n";
import { openSignIn } from "../courses/navigation";
import { SettingRow } from "./SettingRow";

function UnpairDialog({ onClose }) {
  const { t } = useTranslation();
  const { showError } = useSnackbar();
  const unpairAndWipe = useDeviceStore((state) => state.unpairAndWipe);
  const { openChanges, refusedChanges } = useChangeQueue();

  function syncBeforeWipe() {
    onClose();
    openSignIn();
  }

  function confirmWipe() {
    onClose();
    unpairAndWipe().catch(showError);
  }

  return (
    <ConfirmDialog
      title={t("settings.unpair.question")}
      message={t("settings.unpair.message")}
      confirmLabel={t("lock.wipe.confirm")}
      confirmVariant={openChanges.length > 0 ? "dangerTonal" : "danger"}
      onConfirm={confirmWipe}
      onCancel={onClose}
    >
      {refusedChanges.length > 0 && (
        <Banner tone="error" message={t("settings.unpair.refusedChanges", { count: refusedChanges.length })} />
      )}
      {openChanges.length > 0 && (
        <>
          <Banner tone="pending" message={t("settings.unpair.unsentChanges", { count: openChanges.length })} />
          <Button icon="sync-outline" label={t("settings.unpair.syncFirst")} onPress={syncBeforeWipe} />
        </>
      )}
    </ConfirmDialog>
  );
}

export function UnpairRow() {
  const { t } = useTranslation();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  return (
    <>
      <SettingRow
        icon="trash-outline"
        tone="error"
        titleColor="failing"
        title={t("settings.unpair.title")}
        hasChevron={false}
        onPress={() => setIsDialogVisible(true)}
      />
      {isDialogVisible && <UnpairDialog onClose={() => setIsDialogVisible(false)} />}
    </>
  );
}
