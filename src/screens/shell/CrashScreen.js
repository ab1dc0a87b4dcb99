import { MessageScreen } from "../../components";
import { useTranslation } from "../../i18n";

/** Replaces the lock screen too, so it leaves out the error's message, which can quote a student's data. */
export function CrashScreen({ retry }) {
  const { t } = useTranslation();
  return (
    <MessageScreen
      icon="alert-circle-outline"
      tone="error"
      title={t("common.crash.title")}
      message={t("common.crash.message")}
      actionLabel={t("common.retry")}
      onAction={retry}
    />
  );
}
