import { useState } from "react";

import { Banner, DetailRow, FormScreen, RowGroup, StackHeader, Text } from "../../components";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useTranslation } from "../../i18n";
import { formatPairingErrors } from "./formatPairingErrors";
import { PairingCodeField } from "./PairingCodeField";
import { PairingFooter } from "./PairingFooter";

export function PairAgainForm({ device, linkedCode, onSubmit }) {
  const { t, formatError } = useTranslation();
  const pairing = useAsyncAction(onSubmit);
  const [pairingCode, setPairingCode] = useState(linkedCode);
  const errors = formatPairingErrors(pairing.error, formatError);

  function updateCode(text) {
    setPairingCode(text);
    pairing.clearError();
  }

  function submitForm() {
    if (!pairing.isRunning) pairing.runAction(pairingCode);
  }

  const footer = <PairingFooter error={errors.form} isLoading={pairing.isRunning} onSubmit={submitForm} />;
  return (
    <FormScreen header={<StackHeader title={t("pairing.again.title")} />} footer={footer}>
      <Text color="textSecondary">{t("pairing.again.intro")}</Text>
      <PairingCodeField
        value={pairingCode}
        error={errors.pairingCode}
        onChangeText={updateCode}
        onSubmitEditing={submitForm}
      />
      <Banner icon="shield-checkmark-outline" message={t("pairing.again.dataKept")} />
      <RowGroup>
        <DetailRow label={t("pairing.teacher")} value={device.teacherName} />
        <DetailRow label={t("pairing.serverAddress")} value={device.serverUrl} />
      </RowGroup>
    </FormScreen>
  );
}
