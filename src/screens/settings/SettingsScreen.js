import { StyleSheet, View } from "react-native";

import appConfig from "../../../app.json";
import {
  DetailRow,
  RowGroup,
  Screen,
  ScrollContent,
  SectionTitle,
  TabHeader,
  Text,
  useHasTwoColumns,
} from "../../components";
import { useDeviceStore } from "../../hooks/useDeviceStore";
import { useTranslation } from "../../i18n";
import { spacing } from "../../theme";
import { GeneralSettings } from "./GeneralSettings";
import { SecuritySettings } from "./SecuritySettings";
import { UnpairRow } from "./UnpairRow";

export function SettingsScreen() {
  const { t, formatRelativeTime } = useTranslation();
  const device = useDeviceStore((state) => state.device);
  const hasTwoColumns = useHasTwoColumns();
  const columnStyle = [styles.column, hasTwoColumns && styles.halfColumn];
  return (
    <Screen>
      <TabHeader title={t("common.tabs.settings")} subtitle={device.teacherName} />
      <ScrollContent maxWidth="100%" contentStyle={hasTwoColumns && styles.columns}>
        <View style={columnStyle}>
          <SectionTitle>{t("settings.sections.general")}</SectionTitle>
          <GeneralSettings />
          <SectionTitle>{t("settings.sections.security")}</SectionTitle>
          <SecuritySettings />
        </View>
        <View style={columnStyle}>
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
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", gap: spacing.lg },
  column: { gap: spacing.md },
  halfColumn: { flex: 1 },
});
