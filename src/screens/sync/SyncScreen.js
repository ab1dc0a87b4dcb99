import { StyleSheet, View } from "react-native";

import { Banner, EmptyState, Screen, TabHeader } from "../../components";
import { DAY_MS } from "../../domain/dates";
import { isConnectionError } from "../../domain/errors";
import { useChangeQueue } from "../../hooks/useChangeQueue";
import { useClock } from "../../hooks/useClock";
import { useDeviceStore } from "../../hooks/useDeviceStore";
import { useSyncStore } from "../../hooks/useSyncStore";
import { useTranslation } from "../../i18n";
import { MAX_CONTENT_WIDTH } from "../../theme";
import { PairAgainButton } from "../pairing/PairAgainButton";
import { ChangeList } from "./ChangeList";
import { SyncStatusCard } from "./SyncStatusCard";

function ReminderBanner({ oldestOpenAt }) {
  const { t } = useTranslation();
  const dayCount = useClock((now) => Math.floor((now - Date.parse(oldestOpenAt)) / DAY_MS));
  if (dayCount < 1) return null;
  return <Banner tone="pending" icon="time-outline" message={t("sync.reminder", { count: dayCount })} />;
}

/** The last sync's error, or a refusal from the check after the unlock. A missing connection there is normal. */
function ErrorBanner() {
  const { t, formatError } = useTranslation();
  const syncError = useSyncStore((state) => state.error);
  const statusCheckError = useDeviceStore((state) => state.statusCheckError);
  if (syncError) return <Banner tone="error" message={t("sync.stopped", { reason: formatError(syncError) })} />;
  if (!statusCheckError || isConnectionError(statusCheckError)) return null;
  return <Banner tone="error" message={formatError(statusCheckError)} />;
}

export function SyncScreen() {
  const { t } = useTranslation();
  const { openChanges, refusedChanges, oldestOpenAt } = useChangeQueue();
  const flaggedCount = [...openChanges, ...refusedChanges].filter((item) => item.refusalCode === "out_of_scope").length;

  const header = (
    <>
      <SyncStatusCard pendingCount={openChanges.length} refusedCount={refusedChanges.length} />
      <ErrorBanner />
      <PairAgainButton />
      {oldestOpenAt !== null && <ReminderBanner oldestOpenAt={oldestOpenAt} />}
      {flaggedCount > 0 && (
        <Banner tone="neutral" icon="flag-outline" message={t("sync.flaggedNotice", { count: flaggedCount })} />
      )}
    </>
  );
  const emptyState = (
    <EmptyState
      icon="file-tray-outline"
      title={t("sync.empty.title")}
      message={t("sync.empty.message")}
      style={styles.emptyState}
    />
  );

  return (
    <Screen>
      <View style={styles.column}>
        <TabHeader title={t("common.tabs.sync")} />
        <ChangeList refusedChanges={refusedChanges} openChanges={openChanges} header={header} emptyState={emptyState} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center" },
  emptyState: { paddingTop: 64 },
});
