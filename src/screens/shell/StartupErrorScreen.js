import { MessageScreen } from "../../components";
import { useLockStore } from "../../hooks/useLockStore";
import { useTranslation } from "../../i18n";
import { WipeButton } from "../lock/WipeButton";

export function StartupErrorScreen() {
  const { t, formatError } = useTranslation();
  const startupError = useLockStore((state) => state.startupError);
  const retryStartup = useLockStore((state) => state.retryStartup);
  // The general text of storage_failed says that nothing was saved, which would read as a loss of the stored data.
  const message = startupError.code === "storage_failed" ? t("lock.startup.storageFailed") : formatError(startupError);
  return (
    <MessageScreen
      icon="alert-circle-outline"
      tone="error"
      title={t("lock.startup.title")}
      message={message}
      actionLabel={t("common.retry")}
      onAction={() => retryStartup()}
      footer={<WipeButton label={t("lock.startup.wipe")} message={t("lock.startup.wipeMessage")} />}
    />
  );
}
