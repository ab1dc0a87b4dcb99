import { StyleSheet } from "react-native";

import appConfig from "../../../app.json";
import { DetailRow, RowGroup, Screen, ScrollContent, SectionTitle, TabHeader, Text } from "../../components";
import { useDeviceStore } from "../../hooks/useDeviceStore";
import { useTranslation } from "../../i18n";
import { MAX_CONTENT_WIDTH } from "../../theme";
import { GeneralSettings } from "./GeneralSettings";
import { SecuritySettings } from "./SecuritySettings";
import { UnpairRow } from "./UnpairRow";

export function SettingsScreen() {
  const { t, formatRelativeTime } = useTranslation();
  const device = useDeviceStore((state) => state.device);
  return (
    <Screen>
      <TabHeader title={t("common.tabs.settings")} subtitle={device.teacherName} style={styles.header} />
      <ScrollContent>
        <SectionTitle>{t("settings.sections.general")}</SectionTitle>
        <GeneralSettings />
        <SectionTitle>{t("settings.sections.security")}</SectionTitle>
        <SecuritySettings />
        <SectionTitle>{t("settings.sections.device")}</SectionTitle>
        <RowGroup>
          <DetailRow label={t("pairing.serverAddress")} value={device.serverUrl} />
          <DetailRow label={t("pairing.deviceId")} value={device.id} />
          <DetailRow label={t("settings.pairedAt")} value={formatRelativeTime(device.pairedAt)} />
          <UnpairRow />
        </RowGroup>
        <Text variant="metadata" color="textSubtle" align="center">
          {t("settings.version", { version: appConfig.expo.version })}
        </Text>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center" },
});
