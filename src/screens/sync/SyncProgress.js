import { ActivityIndicator, StyleSheet, View } from "react-native";

import { FormScreen, IconSquare, ListRow, ProgressBar, RowGroup, StackHeader, Text } from "../../components";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useSyncStore } from "../../hooks/useSyncStore";
import { useTranslation } from "../../i18n";
import { spacing, useTheme } from "../../theme";

const ICON_BY_STEP = {
  signIn: "key-outline",
  upload: "cloud-upload-outline",
  download: "cloud-download-outline",
  photos: "images-outline",
};
const STEPS = Object.keys(ICON_BY_STEP);
const ICON_SIZE = 36;

function StepRow({ step, progress, ...listRowProps }) {
  const { t } = useTranslation();
  const title = t(`sync.steps.${step}`);
  return (
    <ListRow title={title} style={styles.step} {...listRowProps}>
      <ProgressBar label={title} progress={progress} style={styles.bar} />
    </ListRow>
  );
}

function RunningStep({ step }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { completedCount, totalCount } = useSyncStore((state) => state.progress);
  const hasTotal = totalCount > 0;
  // The download counts requests, which mean nothing to the teacher.
  const isCountVisible = hasTotal && step !== "download";
  useAnnouncement(t(`sync.steps.${step}`));

  return (
    <StepRow
      step={step}
      progress={hasTotal ? completedCount / totalCount : 0}
      subtitle={isCountVisible ? t("sync.progress.count", { completedCount, totalCount }) : t("sync.progress.running")}
      leading={
        <View aria-hidden style={styles.spinner}>
          <ActivityIndicator color={colors.primary} />
        </View>
      }
    />
  );
}

export function SyncProgress({ runningStep }) {
  const { t } = useTranslation();
  const runningIndex = STEPS.indexOf(runningStep);
  return (
    <FormScreen header={<StackHeader title={t("sync.status.syncing")} />}>
      <RowGroup>
        {STEPS.slice(0, runningIndex).map((step) => (
          <StepRow
            key={step}
            step={step}
            progress={1}
            subtitle={t("sync.progress.done")}
            leading={<IconSquare icon="checkmark" tone="success" size={ICON_SIZE} />}
          />
        ))}
        <RunningStep step={runningStep} />
        {STEPS.slice(runningIndex + 1).map((step) => (
          <StepRow
            key={step}
            step={step}
            progress={0}
            titleColor="textSubtle"
            subtitle={t("sync.progress.waiting")}
            leading={<IconSquare icon={ICON_BY_STEP[step]} tone="neutral" size={ICON_SIZE} />}
          />
        ))}
      </RowGroup>
      <Text variant="metadata" color="textSubtle" align="center">
        {t("sync.progress.note")}
      </Text>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  step: { paddingVertical: spacing.md },
  bar: { marginVertical: spacing.xs },
  spinner: { width: ICON_SIZE },
});
