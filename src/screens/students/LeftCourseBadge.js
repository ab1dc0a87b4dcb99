import { Badge } from "../../components";
import { useTranslation } from "../../i18n";

export function LeftCourseBadge() {
  const { t } = useTranslation();
  return <Badge tone="error" icon="flag-outline" label={t("students.leftCourse")} />;
}
