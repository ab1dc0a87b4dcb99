import { useState } from "react";
import { RefreshControl, StyleSheet } from "react-native";

import { Badge, Banner, Button, DetailRow, FormScreen, IconSquare, Intro, RowGroup, Text } from "../../components";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useDeviceStore } from "../../hooks/useDeviceStore";
import { useTranslation } from "../../i18n";
import { useTheme } from "../../theme";

export function ApprovalScreen({ device, secondaryAction, onApproved }) {
  const { t, formatError, formatRelativeTime } = useTranslation();
  const { colors } = useTheme();
  const refreshDeviceStatus = useDeviceStore((state) => state.refreshDeviceStatus);
  const [checkedAt, setCheckedAt] = useState(null);
  const refresh = useAsyncAction(async () => {
    if ((await refreshDeviceStatus()) === "approved") onApproved?.();
    else setCheckedAt(Date.now());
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
      {secondaryAction}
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
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "center" },
  status: { alignSelf: "center" },
});
