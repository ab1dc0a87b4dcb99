import { useConfirmation, useSnackbar } from "../../components";
import { useEditActions } from "../../hooks/useEditActions";
import { useTranslation } from "../../i18n";

/** Returns discardItem(item), which offers Undo where that is possible and otherwise asks first. */
export function useDiscardChange() {
  const { t } = useTranslation();
  const { showSnackbar, showError } = useSnackbar();
  const requestConfirmation = useConfirmation();
  const { discardChange, restoreChange } = useEditActions();

  async function discardWithUndo(item) {
    await discardChange(item.id);
    showSnackbar({ message: t("sync.discard.done"), onUndo: () => restoreChange(item) });
  }

  async function discardAfterConfirmation(item) {
    const isConfirmed = await requestConfirmation({
      title: t("sync.discard.title"),
      message: t("sync.discard.message"),
      confirmLabel: t("common.discard"),
      isDestructive: true,
    });
    if (isConfirmed) await discardChange(item.id);
  }

  return (item) => (item.canUndoDiscard ? discardWithUndo(item) : discardAfterConfirmation(item)).catch(showError);
}
