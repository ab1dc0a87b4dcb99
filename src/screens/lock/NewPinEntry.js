import { useState } from "react";

import { Button, playErrorHaptic } from "../../components";
import { useTranslation } from "../../i18n";
import { PinEntry } from "./PinEntry";

/** Takes a new PIN twice, and passes it to the async savePin when both entries match. */
export function NewPinEntry({ title, savePin, footer }) {
  const { t } = useTranslation();
  const [firstPin, setFirstPin] = useState(null);
  const [hasMismatch, setHasMismatch] = useState(false);

  async function acceptFirstPin(pin) {
    setFirstPin(pin);
    setHasMismatch(false);
  }

  async function compareRepeatedPin(pin) {
    if (pin === firstPin) return savePin(pin);
    setFirstPin(null);
    setHasMismatch(true);
    playErrorHaptic();
  }

  if (firstPin === null) {
    const warning = hasMismatch ? t("lock.newPin.mismatch") : null;
    return (
      <PinEntry
        title={title}
        subtitle={t("lock.newPin.subtitle")}
        warning={warning}
        onSubmit={acceptFirstPin}
        footer={footer}
      />
    );
  }
  return (
    <PinEntry
      title={t("lock.newPin.repeatTitle")}
      subtitle={t("lock.newPin.repeatSubtitle")}
      onSubmit={compareRepeatedPin}
      footer={<Button variant="text" isCompact label={t("lock.newPin.restart")} onPress={() => setFirstPin(null)} />}
    />
  );
}
