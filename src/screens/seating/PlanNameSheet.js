import { useState } from "react";

import { Banner, BottomSheet, Button, TextField, useDiscardConfirmation } from "../../components";
import { MAX_PLAN_NAME_LENGTH } from "../../domain/limits";
import { validatePlan } from "../../domain/seating";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useEditActions } from "../../hooks/useEditActions";
import { useTranslation } from "../../i18n";

/** Saves `plan` under the typed name. children are further fields. */
export function PlanNameSheet({ title, submitLabel, plan, onSaved, onClose, children }) {
  const { t, formatError } = useTranslation();
  const { savePlan } = useEditActions();
  const confirmDiscard = useDiscardConfirmation();
  const { runAction: submitPlan, isRunning, error } = useAsyncAction((payload) => savePlan(payload).then(onSaved));
  const [name, setName] = useState(plan.name);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const namedPlan = { ...plan, name: name.trim() };
  const nameErrorCode = validatePlan(namedPlan).name;

  function handleSubmit() {
    setHasSubmitted(true);
    if (!nameErrorCode) submitPlan(namedPlan);
  }

  async function handleClose() {
    if (namedPlan.name === plan.name || (await confirmDiscard())) onClose();
  }

  return (
    <BottomSheet
      title={title}
      onClose={handleClose}
      footer={<Button label={submitLabel} isLoading={isRunning} onPress={handleSubmit} />}
    >
      {error && <Banner tone="error" message={formatError(error)} />}
      <TextField
        label={t("seating.form.name")}
        placeholder={t("seating.form.namePlaceholder")}
        value={name}
        onChangeText={setName}
        error={
          hasSubmitted && nameErrorCode
            ? t(`seating.form.${nameErrorCode}`, { limit: MAX_PLAN_NAME_LENGTH })
            : undefined
        }
        lengthLimit={MAX_PLAN_NAME_LENGTH}
        autoFocus={!children}
        returnKeyType="done"
        onSubmitEditing={children ? undefined : handleSubmit}
      />
      {children}
    </BottomSheet>
  );
}
