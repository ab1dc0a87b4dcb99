import { MessageScreen, navigateBack } from "../../components";
import { useTranslation } from "../../i18n";

/** For a course, student or entry that a sync has removed, or whose ID in the route is unknown. */
export function MissingRecord() {
  const { t } = useTranslation();
  return (
    <MessageScreen
      icon="help-outline"
      title={t("courses.missing.title")}
      message={t("courses.missing.message")}
      actionLabel={t("common.back")}
      onAction={navigateBack}
    />
  );
}
