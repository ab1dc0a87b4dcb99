import { Banner, Button, useSnackbar } from "../../components";
import { useEditActions } from "../../hooks/useEditActions";
import { useTranslation } from "../../i18n";
import { groupRefusedChanges } from "./groupRefusedChanges";

function LockedTermNotice({ items }) {
  const { t } = useTranslation();
  if (items.length === 0) return null;
  return <Banner tone="error" icon="lock-closed-outline" message={t("sync.termLocked", { count: items.length })} />;
}

function ReopenedTermNotice({ items }) {
  const { t } = useTranslation();
  const { showSnackbar, showError } = useSnackbar();
  const { reapplyChanges } = useEditActions();
  const count = items.length;
  if (count === 0) return null;

  function reapplyItems() {
    const message = t("sync.refused.reapplied");
    reapplyChanges(items.map((item) => item.id)).then(() => showSnackbar({ message }), showError);
  }

  return (
    <>
      <Banner icon="lock-open-outline" message={t("sync.reapplyAll.message", { count })} />
      <Button icon="arrow-redo-outline" label={t("sync.reapplyAll.action", { count })} onPress={reapplyItems} />
    </>
  );
}

export function TermLockNotices({ refusedChanges }) {
  const { locked, reopened } = groupRefusedChanges(refusedChanges);
  return (
    <>
      <LockedTermNotice items={locked} />
      <ReopenedTermNotice items={reopened} />
    </>
  );
}
