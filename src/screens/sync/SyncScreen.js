import { useIsFocused } from "expo-router";
import { StyleSheet, View } from "react-native";

import { Banner, Screen, ScrollContent, SectionTitle, TabHeader } from "../../components";
import { DAY_MS } from "../../domain/dates";
import { isConnectionError } from "../../domain/errors";
import { useChangeQueue } from "../../hooks/useChangeQueue";
import { useClock } from "../../hooks/useClock";
import { useDeviceStore } from "../../hooks/useDeviceStore";
import { useLayout } from "../../hooks/useLayout";
import { useSyncStore } from "../../hooks/useSyncStore";
import { useTranslation } from "../../i18n";
import { spacing } from "../../theme";
import { PairAgainButton } from "../pairing/PairAgainButton";
import { ChangeList } from "./ChangeList";
import { SyncStatusCard } from "./SyncStatusCard";
import { TermLockNotices } from "./TermLockNotices";

const STATUS_PANE_WIDTH = 400;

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
  const isFocused = useIsFocused();
  // The sign-in above this tab shows the same error, which screen readers would announce twice.
  if (!isFocused) return null;
  if (syncError) return <Banner tone="error" message={t("sync.stopped", { reason: formatError(syncError) })} />;
  if (!statusCheckError || isConnectionError(statusCheckError)) return null;
  return <Banner tone="error" message={formatError(statusCheckError)} />;
}

export function SyncScreen() {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { openChanges, refusedChanges, oldestOpenAt } = useChangeQueue();
  const flaggedCount = [...openChanges, ...refusedChanges].filter((item) => item.refusalCode === "out_of_scope").length;

  const status = (
    <>
      <SyncStatusCard pendingCount={openChanges.length} refusedChanges={refusedChanges} isPane={isWide} />
      <ErrorBanner />
      <PairAgainButton />
      <TermLockNotices refusedChanges={refusedChanges} />
      {oldestOpenAt !== null && <ReminderBanner oldestOpenAt={oldestOpenAt} />}
      {flaggedCount > 0 && (
        <Banner tone="neutral" icon="flag-outline" message={t("sync.flaggedNotice", { count: flaggedCount })} />
      )}
    </>
  );

  return (
    <Screen>
      <TabHeader title={t("common.tabs.sync")} />
      <View style={styles.panes}>
        {isWide && (
          <ScrollContent style={styles.statusPane} contentStyle={styles.statusContent}>
            <SectionTitle style={styles.statusTitle}>{t("sync.sections.status")}</SectionTitle>
            {status}
          </ScrollContent>
        )}
        <View style={styles.listPane}>
          <ChangeList refusedChanges={refusedChanges} openChanges={openChanges} header={isWide ? null : status} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row" },
  statusPane: { width: STATUS_PANE_WIDTH, flexGrow: 0 },
  statusContent: { paddingRight: 0 },
  listPane: { flex: 1 },
  statusTitle: { marginTop: spacing.md, marginBottom: -spacing.xs },
});
