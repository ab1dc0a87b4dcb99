import { useState } from "react";

import { BottomSheet, useSnackbar } from "../../components";
import { MAX_PLAN_NAME_LENGTH } from "../../domain/limits";
import { countCodePoints } from "../../domain/text";
import { useEditActions } from "../../hooks/useEditActions";
import { usePlanOffers } from "../../hooks/usePlanOffers";
import { useTranslation } from "../../i18n";
import { MenuRow } from "./MenuRow";
import { openPlan, openShareForm } from "./navigation";
import { PlanNameSheet } from "./PlanNameSheet";
import { createPlanPayload } from "./planPayload";

function appendNameSuffix(name, suffix) {
  return (
    Array.from(name)
      .slice(0, MAX_PLAN_NAME_LENGTH - countCodePoints(suffix))
      .join("") + suffix
  );
}

/** Rename, duplicate, share and delete. onDelete runs before the plan disappears. */
export function PlanMenu({ plan, onClose, onDelete }) {
  const { t } = useTranslation();
  const { savePlan, deletePlan, sharePlan } = useEditActions();
  const { showSnackbar, showError } = useSnackbar();
  const pendingOffers = usePlanOffers(plan.id).filter((offer) => offer.state === "pending");
  const [isRenaming, setIsRenaming] = useState(false);
  const payload = createPlanPayload(plan);
  const savedPlan = { ...payload, id: plan.id };

  async function duplicatePlan() {
    onClose();
    const name = appendNameSuffix(plan.name, t("seating.menu.copySuffix"));
    openPlan(await savePlan({ ...payload, name, sharedFrom: null }));
  }

  // deletePlan also discards the plan's pending offers.
  async function restorePlan() {
    await savePlan(savedPlan);
    for (const offer of pendingOffers) await sharePlan(offer.payload);
  }

  async function removePlan() {
    onClose();
    onDelete?.();
    await deletePlan(plan.id);
    showSnackbar({ message: t("seating.menu.deleted", { name: plan.name }), onUndo: restorePlan });
  }

  function handleShare() {
    onClose();
    openShareForm(plan.id);
  }

  if (isRenaming) {
    return (
      <PlanNameSheet
        title={t("seating.menu.rename")}
        submitLabel={t("common.save")}
        plan={savedPlan}
        onSaved={onClose}
        onClose={onClose}
      />
    );
  }
  return (
    <BottomSheet title={plan.name} isPadded={false} onClose={onClose}>
      <MenuRow icon="create-outline" title={t("seating.menu.rename")} onPress={() => setIsRenaming(true)} />
      <MenuRow
        icon="copy-outline"
        title={t("seating.menu.duplicate")}
        onPress={() => duplicatePlan().catch(showError)}
      />
      <MenuRow icon="share-outline" title={t("seating.share.title")} onPress={handleShare} />
      <MenuRow
        icon="trash-outline"
        title={t("common.delete")}
        isDestructive
        onPress={() => removePlan().catch(showError)}
      />
    </BottomSheet>
  );
}
