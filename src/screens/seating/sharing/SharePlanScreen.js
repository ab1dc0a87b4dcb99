import { useState } from "react";

import { Banner, Button, Field, navigateBack, SelectField, StackHeader, useSnackbar } from "../../../components";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useColleagues } from "../../../hooks/useColleagues";
import { useCourseStudents } from "../../../hooks/useCourseStudents";
import { useEditActions } from "../../../hooks/useEditActions";
import { usePlan } from "../../../hooks/usePlan";
import { usePlanOffers } from "../../../hooks/usePlanOffers";
import { useTranslation } from "../../../i18n";
import { MissingPlanScreen } from "../MissingPlanScreen";
import { listSeatableStudents } from "../seatNames";
import { PreviewFormScreen } from "./PreviewFormScreen";

function OfferBanner({ offer }) {
  const { t, formatError } = useTranslation();
  const { discardChange } = useEditActions();
  const { runAction: discardOffer, error } = useAsyncAction(discardChange);
  const name = offer.colleague?.displayName ?? t("seating.share.formerColleague");
  const isRejected = offer.state === "rejected";
  const failure = error ?? (isRejected ? offer : null);
  return (
    <Banner
      tone={failure ? "error" : "pending"}
      message={failure ? `${name}: ${formatError(failure)}` : t("seating.share.queued", { name })}
      actionLabel={offer.canDiscard ? t(isRejected ? "common.discard" : "seating.share.withdraw") : undefined}
      onAction={() => discardOffer(offer.id)}
    />
  );
}

function ShareForm({ plan }) {
  const { t } = useTranslation();
  const { sharePlan } = useEditActions();
  const { showSnackbar, showError } = useSnackbar();
  const students = listSeatableStudents(useCourseStudents(plan.courseId));
  const offers = usePlanOffers(plan.id);
  const colleagues = useColleagues().filter(({ id }) => !offers.some((offer) => offer.payload.toTeacherId === id));
  const [colleagueId, setColleagueId] = useState(null);
  const colleague = colleagues.find(({ id }) => id === colleagueId);

  function offerPlan() {
    const message = t("seating.share.queued", { name: colleague.displayName });
    navigateBack();
    sharePlan({ planId: plan.id, toTeacherId: colleague.id }).then(() => showSnackbar({ message }), showError);
  }

  return (
    <PreviewFormScreen
      room={plan}
      students={students}
      header={<StackHeader title={t("seating.share.title")} subtitle={plan.name} />}
      footer={
        <Button icon="share-outline" label={t("seating.share.submit")} disabled={!colleague} onPress={offerPlan} />
      }
    >
      <Field hint={t("seating.share.explanation")}>
        <SelectField
          label={t("seating.share.colleague")}
          options={colleagues.map(({ id, displayName, shortCode }) => ({
            value: id,
            label: `${displayName} (${shortCode})`,
          }))}
          value={colleagueId}
          onChange={setColleagueId}
          placeholder={colleagues.length === 0 ? t("seating.share.noColleagues") : undefined}
          disabled={colleagues.length === 0}
          isSearchable
        />
      </Field>
      {offers.map((offer) => (
        <OfferBanner key={offer.id} offer={offer} />
      ))}
    </PreviewFormScreen>
  );
}

export function SharePlanScreen({ planId }) {
  const plan = usePlan(planId);
  return plan ? <ShareForm plan={plan} /> : <MissingPlanScreen />;
}
