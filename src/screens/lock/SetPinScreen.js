import { useLockStore } from "../../hooks/useLockStore";
import { useTranslation } from "../../i18n";
import { NewPinEntry } from "./NewPinEntry";

export function SetPinScreen({ onPinSet }) {
  const { t } = useTranslation();
  const setPin = useLockStore((state) => state.setPin);

  async function savePin(pin) {
    await setPin(pin);
    onPinSet?.();
  }

  return <NewPinEntry title={t("lock.newPin.title")} savePin={savePin} />;
}
