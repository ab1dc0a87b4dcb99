import { StyleSheet } from "react-native";
import { Circle } from "react-native-progress";
import { useReducedMotion } from "react-native-reanimated";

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

function RunningStep({ step }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const { completedCount, totalCount } = useSyncStore((state) => state.progress);
  const title = t(`sync.steps.${step}`);
  useAnnouncement(title);

  return (
    <ListRow
      title={title}
      subtitle={totalCount > 0 ? t("sync.progress.count", { completedCount, totalCount }) : t("sync.progress.running")}
      leading={<IconSquare icon={ICON_BY_STEP[step]} size={ICON_SIZE} />}
      trailing={
        !isMotionReduced && <Circle indeterminate size={22} borderWidth={2} color={colors.primary} aria-hidden />
      }
      style={styles.step}
    >
      {totalCount > 0 && <ProgressBar label={title} progress={completedCount / totalCount} style={styles.bar} />}
    </ListRow>
  );
}

function IdleStep({ step, isDone }) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={t(`sync.steps.${step}`)}
      titleColor={isDone ? "text" : "textSubtle"}
      subtitle={t(isDone ? "sync.progress.done" : "sync.progress.waiting")}
      leading={
        <IconSquare
          icon={isDone ? "checkmark" : ICON_BY_STEP[step]}
          tone={isDone ? "success" : "neutral"}
          size={ICON_SIZE}
        />
      }
      style={styles.step}
    />
  );
}

export function SyncProgress({ runningStep }) {
  const { t } = useTranslation();
  const runningIndex = STEPS.indexOf(runningStep);
  return (
    <FormScreen header={<StackHeader title={t("sync.status.syncing")} />}>
      <RowGroup>
        {STEPS.map((step, index) =>
          index === runningIndex ? (
            <RunningStep key={step} step={step} />
          ) : (
            <IdleStep key={step} step={step} isDone={index < runningIndex} />
          ),
        )}
      </RowGroup>
      <Text variant="metadata" color="textSubtle" align="center">
        {t("sync.progress.note")}
      </Text>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  step: { minHeight: 72 },
  bar: { marginTop: spacing.xs },
});
