import { MessageScreen } from "../../components";
import { useLockStore } from "../../hooks/useLockStore";
import { useTranslation } from "../../i18n";
import { WipeButton } from "../lock/WipeButton";

export function StartupErrorScreen() {
  const { t, formatError } = useTranslation();
  const startupError = useLockStore((state) => state.startupError);
  const retryStartup = useLockStore((state) => state.retryStartup);
  return (
    <MessageScreen
      icon="alert-circle-outline"
      tone="error"
      title={t("lock.startup.title")}
      message={formatError(startupError)}
      actionLabel={t("common.retry")}
      onAction={() => retryStartup()}
      footer={<WipeButton label={t("lock.startup.wipe")} message={t("lock.startup.wipeMessage")} />}
    />
  );
}
