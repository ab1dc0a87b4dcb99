import { View } from "react-native";

import { Button, FormScreen, navigateBack, Screen } from "../../components";
import { useChangeQueue } from "../../hooks/useChangeQueue";
import { useSyncStore } from "../../hooks/useSyncStore";
import { useTranslation } from "../../i18n";
import { createThemedStyles, MAX_CONTENT_WIDTH, spacing } from "../../theme";
import { ChangeList } from "./ChangeList";
import { SyncOutcome } from "./SyncOutcome";

export function SyncSummary({ summary }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const resetSync = useSyncStore((state) => state.resetSync);
  const { openChanges, refusedChanges } = useChangeQueue();
  const outcome = <SyncOutcome summary={summary} pendingCount={openChanges.length} refusedChanges={refusedChanges} />;

  if (refusedChanges.length === 0 && openChanges.length === 0) {
    return (
      <FormScreen contentStyle={styles.centered} footer={<Button label={t("common.done")} onPress={navigateBack} />}>
        {outcome}
      </FormScreen>
    );
  }
  return (
    <Screen>
      <View style={[styles.column, styles.list]}>
        <ChangeList refusedChanges={refusedChanges} openChanges={openChanges} header={outcome} />
      </View>
      <View style={styles.footer}>
        <View style={[styles.column, styles.buttons]}>
          <Button variant="secondary" label={t("common.done")} onPress={navigateBack} style={styles.button} />
          {openChanges.length > 0 && (
            <Button label={t("sync.summary.syncAgain")} onPress={resetSync} style={styles.button} />
          )}
        </View>
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  centered: { justifyContent: "center" },
  column: { width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center" },
  list: { flex: 1, paddingTop: spacing.sm },
  footer: { borderTopWidth: 1, borderColor: colors.border },
  buttons: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  button: { flexGrow: 1, flexShrink: 1 },
}));
