import { useConfirmation, useSnackbar } from "../../../components";
import { useEditActions } from "../../../hooks/useEditActions";
import { useTranslation } from "../../../i18n";

/** Returns a function that declines `share` after a confirmation. onDecline runs before the share is removed. */
export function useShareDecline(share, onDecline) {
  const { t } = useTranslation();
  const { declineShare } = useEditActions();
  const { showError } = useSnackbar();
  const requestConfirmation = useConfirmation();

  return async function declinePlan() {
    const isConfirmed = await requestConfirmation({
      title: t("seating.incoming.declineTitle", { name: share.name }),
      message: t("seating.incoming.declineMessage", { name: share.fromTeacherName }),
      confirmLabel: t("seating.incoming.declineConfirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onDecline?.();
    declineShare(share.id).catch(showError);
  };
}
