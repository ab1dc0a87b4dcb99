import { Badge } from "../../components";
import { useTranslation } from "../../i18n";

export const STATUS_ICONS = {
  pending: "cloud-upload-outline",
  conflict: "git-compare-outline",
  rejected: "close-circle-outline",
  notTransferable: "cloud-offline-outline",
};
const STATUS_TONES = { pending: "pending", conflict: "error", rejected: "error", notTransferable: "neutral" };

/** The sync status of a grade, an absence or a warning. label replaces the status's own text. */
export function StatusBadge({ status, label }) {
  const { t } = useTranslation();
  return (
    <Badge icon={STATUS_ICONS[status]} tone={STATUS_TONES[status]} label={label ?? t(`courses.status.${status}`)} />
  );
}
