import { Banner, useSnackbar } from "../../components";
import { useEditActions } from "../../hooks/useEditActions";
import { useTranslation } from "../../i18n";

/** Reapplies the rejections of a reopened term in one step, except those that would overwrite a newer server value. */
export function ReapplyAllBanner({ refusedChanges }) {
  const { t } = useTranslation();
  const { showSnackbar, showError } = useSnackbar();
  const { reapplyChanges } = useEditActions();
  const changeIds = refusedChanges
    .filter((item) => item.isTermReopened && !item.hasNewerServerValue)
    .map((item) => item.id);
  if (changeIds.length < 2) return null;

  function reapplyItems() {
    reapplyChanges(changeIds).then(() => showSnackbar({ message: t("sync.reapplyAll.done") }), showError);
  }

  return (
    <Banner
      icon="lock-open-outline"
      message={t("sync.reapplyAll.message", { count: changeIds.length })}
      actionLabel={t("sync.reapplyAll.action")}
      onAction={reapplyItems}
    />
  );
}
