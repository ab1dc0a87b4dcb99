import { router } from "expo-router";

import { MessageScreen } from "../../components";
import { useDeviceStore } from "../../hooks/useDeviceStore";
import { useTranslation } from "../../i18n";

export function NotFoundScreen() {
  const { t } = useTranslation();
  const isApproved = useDeviceStore((state) => state.device.status === "approved");
  return (
    <MessageScreen
      icon="compass-outline"
      title={t("common.notFound.title")}
      message={t("common.notFound.message")}
      actionLabel={t("common.notFound.action")}
      onAction={() => router.dismissTo(isApproved ? "/" : "/pair")}
    />
  );
}
