import { StyleSheet, View } from "react-native";

import { Card, IconSquare, Text, useHasTwoColumns } from "../../components";
import { useClock } from "../../hooks/useClock";
import { useIsDeviceUnknown } from "../../hooks/useIsDeviceUnknown";
import { useSyncStore } from "../../hooks/useSyncStore";
import { useTranslation } from "../../i18n";
import { spacing, useTheme } from "../../theme";
import { openSignIn } from "../courses/navigation";
import { groupRefusedChanges } from "./groupRefusedChanges";
import { SyncButton } from "./SyncButton";

function selectStatus({ isSyncing, pendingCount, refusedCount, lastSyncAt }) {
  if (isSyncing) return { name: "syncing", icon: "sync", color: "brand" };
  if (pendingCount > 0) return { name: "pending", icon: "cloud-upload", color: "pendingSolid", count: pendingCount };
  if (refusedCount > 0) return { name: "refused", icon: "alert-circle", color: "errorSolid", count: refusedCount };
  if (lastSyncAt === null) return { name: "neverSynced", icon: "cloud-download", color: "brand" };
  return { name: "synced", icon: "cloud-done", color: "successSolid" };
}

/** isPane is set where the card is rendered beside the queue. */
export function SyncStatusCard({ pendingCount, refusedChanges, isPane }) {
  const { t, formatRelativeTime } = useTranslation();
  const { colors } = useTheme();
  const isSingleRow = useHasTwoColumns() && !isPane;
  const lastSyncAt = useSyncStore((state) => state.lastSyncAt);
  const isSyncing = useSyncStore((state) => state.step !== null);
  const refusedCount = refusedChanges.length;
  // Pair again and Reapply all come before the next sync.
  const hasPriorAction = useIsDeviceUnknown() || groupRefusedChanges(refusedChanges).reopened.length > 0;
  const time = useClock((now) => lastSyncAt && formatRelativeTime(lastSyncAt, now));
  const { name, icon, color, count } = selectStatus({ isSyncing, pendingCount, refusedCount, lastSyncAt });

  return (
    <Card style={isSingleRow && styles.row}>
      <View style={[styles.row, isSingleRow && styles.fill]}>
        <IconSquare icon={icon} solidColor={colors[color]} />
        <View style={styles.fill}>
          <Text variant="headerTitle" weight="semibold">
            {t(`sync.status.${name}`, { count })}
          </Text>
          <Text variant="metadata" color="textSubtle">
            {time ? t("sync.lastSync", { time }) : t("sync.neverSynced")}
          </Text>
        </View>
      </View>
      <SyncButton
        variant={hasPriorAction ? "secondary" : "primary"}
        label={t(isSyncing ? "sync.showProgress" : "sync.syncNow")}
        onPress={openSignIn}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  fill: { flex: 1 },
});
