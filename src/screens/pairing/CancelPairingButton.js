import { DestructiveActionButton } from "../../components";
import { useDeviceStore } from "../../hooks/useDeviceStore";
import { useTranslation } from "../../i18n";

export function CancelPairingButton() {
  const { t } = useTranslation();
  const cancelPairing = useDeviceStore((state) => state.cancelPairing);
  return (
    <DestructiveActionButton
      label={t("pairing.cancel.action")}
      title={t("pairing.cancel.title")}
      message={t("pairing.cancel.message")}
      confirmLabel={t("pairing.cancel.confirm")}
      cancelLabel={t("pairing.cancel.keepWaiting")}
      action={cancelPairing}
    />
  );
}
