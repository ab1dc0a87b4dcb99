import { DestructiveActionButton } from "../../components";
import { useDeviceStore } from "../../hooks/useDeviceStore";
import { useTranslation } from "../../i18n";

/** Offers the wipe when the data cannot be opened. */
export function WipeButton({ label, message }) {
  const { t } = useTranslation();
  const unpairAndWipe = useDeviceStore((state) => state.unpairAndWipe);
  return (
    <DestructiveActionButton
      label={label}
      title={t("lock.wipe.title")}
      message={message}
      confirmLabel={t("lock.wipe.confirm")}
      action={unpairAndWipe}
    />
  );
}
