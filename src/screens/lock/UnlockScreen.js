import { useLockStore } from "../../hooks/useLockStore";
import { useTranslation } from "../../i18n";
import { CurrentPinEntry } from "./CurrentPinEntry";
import { WipeButton } from "./WipeButton";

export function UnlockScreen() {
  const { t } = useTranslation();
  const unlock = useLockStore((state) => state.unlock);
  return (
    <CurrentPinEntry
      title={t("lock.unlock.title")}
      subtitle={t("lock.unlock.subtitle")}
      checkPin={unlock}
      footer={<WipeButton label={t("lock.unlock.forgotPin")} message={t("lock.unlock.forgotPinMessage")} />}
    />
  );
}
