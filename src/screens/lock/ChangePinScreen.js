import { useState } from "react";

import { Button, navigateBack, useSnackbar } from "../../components";
import { useLockStore } from "../../hooks/useLockStore";
import { useTranslation } from "../../i18n";
import { CurrentPinEntry } from "./CurrentPinEntry";
import { NewPinEntry } from "./NewPinEntry";

export function ChangePinScreen() {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();
  const verifyPin = useLockStore((state) => state.verifyPin);
  const changePin = useLockStore((state) => state.changePin);
  const [currentPin, setCurrentPin] = useState(null);
  const cancelButton = <Button variant="text" isCompact label={t("common.cancel")} onPress={navigateBack} />;

  async function checkPin(pin) {
    const isCorrect = await verifyPin(pin);
    if (isCorrect) setCurrentPin(pin);
    return isCorrect;
  }

  async function savePin(newPin) {
    if (await changePin(currentPin, newPin)) {
      showSnackbar({ message: t("lock.change.done") });
      navigateBack();
    } else {
      setCurrentPin(null);
    }
  }

  if (currentPin !== null) {
    return <NewPinEntry title={t("lock.change.newTitle")} savePin={savePin} footer={cancelButton} />;
  }
  return (
    <CurrentPinEntry
      title={t("lock.change.title")}
      subtitle={t("lock.change.subtitle")}
      checkPin={checkPin}
      footer={cancelButton}
    />
  );
}
