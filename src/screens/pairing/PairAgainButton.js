import { router } from "expo-router";

import { Button } from "../../components";
import { useIsDeviceUnknown } from "../../hooks/useIsDeviceUnknown";
import { useTranslation } from "../../i18n";

/** Renders nothing unless the server has reported that it does not know this device. */
export function PairAgainButton() {
  const { t } = useTranslation();
  const isDeviceUnknown = useIsDeviceUnknown();
  if (!isDeviceUnknown) return null;
  return <Button icon="link-outline" label={t("pairing.again.title")} onPress={() => router.navigate("/pair-again")} />;
}
