import { Button } from "../../components";
import { isConnectionError } from "../../domain/errors";
import { useSyncStore } from "../../hooks/useSyncStore";
import { useTranslation } from "../../i18n";

/** Shows the offline label without a connection or after a timeout. It stays enabled, since that state can be stale. */
export function SyncButton({ label, variant, onPress }) {
  const { t } = useTranslation();
  const isOffline = useSyncStore((state) => !state.isOnline || isConnectionError(state.error));
  if (isOffline) {
    return <Button variant="muted" icon="cloud-offline-outline" label={t("sync.offline")} onPress={onPress} />;
  }
  return <Button variant={variant} icon="sync-outline" label={label} onPress={onPress} />;
}
