import { Redirect } from "expo-router";

import { MessageScreen, navigateBack } from "../../components";
import { useDeviceStore } from "../../hooks/useDeviceStore";
import { useIsDeviceUnknown } from "../../hooks/useIsDeviceUnknown";
import { useLockStore } from "../../hooks/useLockStore";
import { useSyncStore } from "../../hooks/useSyncStore";
import { useTranslation } from "../../i18n";
import { ApprovalScreen } from "./ApprovalScreen";
import { CancelPairingButton } from "./CancelPairingButton";
import { PairingForm } from "./PairingForm";

export function PairingScreen({ linkedAddress, linkedCode }) {
  const { t } = useTranslation();
  const device = useDeviceStore((state) => state.device);
  const isDeviceUnknown = useIsDeviceUnknown();
  const isUnlocked = useLockStore((state) => state.status === "unlocked");
  const hasSynced = useSyncStore((state) => state.lastSyncAt !== null);

  if (device.status === "pending") return <ApprovalScreen device={device} secondaryAction={<CancelPairingButton />} />;
  if (device.status !== "approved") return <PairingForm linkedAddress={linkedAddress} linkedCode={linkedCode} />;
  // lastSyncAt is loaded at the unlock. A redirect before that would drop the code of a link that launched the app.
  if (!isUnlocked) return null;
  if (isDeviceUnknown) return <Redirect href={{ pathname: "/pair-again", params: { code: linkedCode } }} withAnchor />;
  if (!hasSynced) return <Redirect href="/sign-in" withAnchor />;
  return (
    <MessageScreen
      icon="checkmark-circle-outline"
      tone="success"
      title={t("pairing.paired.title")}
      message={t("pairing.paired.message", { serverUrl: device.serverUrl })}
      actionLabel={t("pairing.continue")}
      onAction={navigateBack}
    />
  );
}
