import { Badge } from "../../components";
import { useTranslation } from "../../i18n";

export function RefusedBadge({ count }) {
  const { t } = useTranslation();
  if (count === 0) return null;
  return <Badge tone="error" icon="alert-circle-outline" label={t("courses.refusedCount", { count })} />;
}
