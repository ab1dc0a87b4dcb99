import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";

import { useTranslation } from "../i18n";
import { useConfirmation } from "./ConfirmationProvider";
import { navigateBack } from "./navigation";

/** Returns confirmDiscard(), which resolves to whether the teacher discards unsaved input. */
export function useDiscardConfirmation() {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  return () =>
    requestConfirmation({
      title: t("common.discardGuard.title"),
      message: t("common.discardGuard.message"),
      confirmLabel: t("common.discard"),
      cancelLabel: t("common.discardGuard.keepEditing"),
      isDestructive: true,
    });
}

/** Asks before a screen with unsaved input is left. Returns leaveScreen(), which goes back without asking. */
export function useDiscardGuard(hasUnsavedInput) {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (isLeavingAllowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return function leaveScreen() {
    isLeavingAllowed.current = true;
    navigateBack();
  };
}
