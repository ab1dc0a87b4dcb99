import { router } from "expo-router";
import { useState } from "react";

import { Button } from "../../components";
import { useDeviceStore } from "../../hooks/useDeviceStore";
import { useSyncStore } from "../../hooks/useSyncStore";
import { useTranslation } from "../../i18n";
import { ApprovalScreen } from "./ApprovalScreen";
import { PairAgainForm } from "./PairAgainForm";

/** Pairs a device that a restored server does not know. Its data stays usable throughout. */
export function PairAgainScreen({ linkedCode }) {
  const { t } = useTranslation();
  const device = useDeviceStore((state) => state.device);
  const pairAgain = useDeviceStore((state) => state.pairAgain);
  const resetSync = useSyncStore((state) => state.resetSync);
  const [isPaired, setIsPaired] = useState(false);

  async function submitCode(pairingCode) {
    await pairAgain(pairingCode);
    resetSync();
    setIsPaired(true);
  }

  if (!isPaired) return <PairAgainForm device={device} linkedCode={linkedCode} onSubmit={submitCode} />;
  return (
    <ApprovalScreen
      device={device}
      secondaryAction={
        <Button
          variant="secondary"
          isCompact
          label={t("pairing.again.keepWorking")}
          onPress={() => router.dismissTo("/")}
        />
      }
      onApproved={() => router.dismissTo("/sign-in")}
    />
  );
}
