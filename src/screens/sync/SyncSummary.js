import { StyleSheet, View } from "react-native";

import {
  Banner,
  Button,
  FormScreen,
  IconSquare,
  Intro,
  navigateBack,
  Screen,
  StatTile,
  StatTileRow,
} from "../../components";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useChangeQueue } from "../../hooks/useChangeQueue";
import { useSyncStore } from "../../hooks/useSyncStore";
import { useTranslation } from "../../i18n";
import { MAX_FORM_WIDTH, spacing } from "../../theme";
import { ChangeList } from "./ChangeList";

export function SyncSummary({ summary }) {
  const { t } = useTranslation();
  const resetSync = useSyncStore((state) => state.resetSync);
  const { openChanges, refusedChanges } = useChangeQueue();
  const { appliedCount, courseCount, photoCount, failedPhotoCount } = summary;
  const conflictCount = refusedChanges.filter((item) => item.state === "conflict").length;
  const rejectedCount = refusedChanges.length - conflictCount;
  const needsDecision = refusedChanges.length > 0;
  const downloads = [
    t("sync.summary.courses", { count: courseCount }),
    photoCount > 0 && t("sync.summary.photos", { count: photoCount }),
  ];
  useAnnouncement(t("sync.summary.title"));

  const header = (
    <>
      <View style={styles.intro}>
        <Intro title={t("sync.summary.title")} message={downloads.filter(Boolean).join(" · ")}>
          <IconSquare
            icon={needsDecision ? "git-compare-outline" : "checkmark-done"}
            tone={needsDecision ? "error" : "success"}
            size={64}
          />
        </Intro>
      </View>
      {(appliedCount > 0 || needsDecision) && (
        <StatTileRow>
          <StatTile value={appliedCount} label={t("sync.summary.applied")} />
          <StatTile
            value={conflictCount}
            label={t("sync.summary.conflicts")}
            valueColor={conflictCount > 0 ? "failing" : "text"}
          />
          <StatTile
            value={rejectedCount}
            label={t("sync.summary.rejections")}
            valueColor={rejectedCount > 0 ? "failing" : "text"}
          />
        </StatTileRow>
      )}
      {courseCount === 0 && <Banner tone="neutral" message={t("sync.summary.noCourses")} />}
      {failedPhotoCount > 0 && (
        <Banner
          tone="neutral"
          icon="images-outline"
          message={t("sync.summary.failedPhotos", { count: failedPhotoCount })}
        />
      )}
    </>
  );

  if (!needsDecision && openChanges.length === 0) {
    return (
      <FormScreen contentStyle={styles.centered} footer={<Button label={t("common.done")} onPress={navigateBack} />}>
        {header}
      </FormScreen>
    );
  }
  return (
    <Screen>
      <View style={styles.column}>
        <ChangeList refusedChanges={refusedChanges} openChanges={openChanges} header={header} />
        <View style={styles.footer}>
          <Button variant="secondary" label={t("common.done")} onPress={navigateBack} style={styles.button} />
          {openChanges.length > 0 && (
            <Button label={t("sync.summary.syncAgain")} onPress={resetSync} style={styles.button} />
          )}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: "100%", maxWidth: MAX_FORM_WIDTH, alignSelf: "center" },
  centered: { justifyContent: "center" },
  intro: { paddingTop: spacing.xl },
  footer: { flexDirection: "row", gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  button: { flexGrow: 1, flexShrink: 1 },
});
