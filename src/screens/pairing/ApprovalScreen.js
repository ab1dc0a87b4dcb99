import { useState } from "react";
import { RefreshControl, StyleSheet } from "react-native";

import {
  Badge,
  Banner,
  Button,
  ConfirmDialog,
  DetailRow,
  FormScreen,
  IconSquare,
  Intro,
  RowGroup,
  Text,
} from "../../components";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useDeviceStore } from "../../hooks/useDeviceStore";
import { useTranslation } from "../../i18n";
import { useTheme } from "../../theme";

export function ApprovalScreen({ device }) {
  const { t, formatError, formatRelativeTime } = useTranslation();
  const { colors } = useTheme();
  const refreshDeviceStatus = useDeviceStore((state) => state.refreshDeviceStatus);
  const cancellation = useAsyncAction(useDeviceStore((state) => state.cancelPairing));
  const [isCancelDialogVisible, setIsCancelDialogVisible] = useState(false);
  const [checkedAt, setCheckedAt] = useState(null);
  const refresh = useAsyncAction(async () => {
    await refreshDeviceStatus();
    setCheckedAt(Date.now());
  });

  const refreshControl = (
    <RefreshControl
      refreshing={refresh.isRunning}
      onRefresh={refresh.runAction}
      tintColor={colors.primary}
      colors={[colors.brand]}
    />
  );
  const footer = (
    <>
      {refresh.error && <Banner tone="error" message={formatError(refresh.error)} />}
      {checkedAt !== null && !refresh.error && (
        <Text aria-live="polite" variant="metadata" color="textSubtle" align="center">
          {t("pairing.approval.checkedAt", { time: formatRelativeTime(checkedAt) })}
        </Text>
      )}
      <Button
        icon="refresh"
        label={t("pairing.approval.check")}
        isLoading={refresh.isRunning}
        onPress={refresh.runAction}
      />
      <Button
        variant="text"
        isCompact
        label={t("pairing.cancel.action")}
        onPress={() => setIsCancelDialogVisible(true)}
      />
    </>
  );

  return (
    <FormScreen
      testID="approval-scroll-view"
      refreshControl={refreshControl}
      footer={footer}
      contentStyle={styles.content}
    >
      <Intro title={t("pairing.title")} message={t("pairing.approval.intro")}>
        <IconSquare icon="hourglass-outline" tone="pending" size={64} />
      </Intro>
      <Badge tone="pending" icon="time-outline" label={t("pairing.approval.status")} style={styles.status} />
      <RowGroup>
        <DetailRow label={t("pairing.deviceId")} value={device.id} />
        <DetailRow label={t("pairing.teacher")} value={device.teacherName} />
        <DetailRow label={t("pairing.serverAddress")} value={device.serverUrl} />
      </RowGroup>
      <ConfirmDialog
        visible={isCancelDialogVisible}
        title={t("pairing.cancel.title")}
        message={t("pairing.cancel.message")}
        confirmLabel={t("pairing.cancel.confirm")}
        cancelLabel={t("pairing.cancel.keepWaiting")}
        isDestructive
        isLoading={cancellation.isRunning}
        onConfirm={() => cancellation.runAction()}
        onCancel={() => setIsCancelDialogVisible(false)}
      >
        {cancellation.error && <Banner tone="error" message={formatError(cancellation.error)} />}
      </ConfirmDialog>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "center" },
  status: { alignSelf: "center" },
});
