import { Badge } from "../../components";
import { useTranslation } from "../../i18n";

export const STATUS_ICONS = {
  pending: "cloud-upload-outline",
  conflict: "git-compare-outline",
  notTransferable: "cloud-offline-outline",
};
const STATUS_TONES = { pending: "pending", conflict: "error", notTransferable: "neutral" };

/** The sync status of a grade, an absence or a warning. */
export function StatusBadge({ status }) {
  const { t } = useTranslation();
  return <Badge icon={STATUS_ICONS[status]} tone={STATUS_TONES[status]} label={t(`courses.status.${status}`)} />;
}
