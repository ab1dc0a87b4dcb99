import { router } from "expo-router";

import { RowGroup } from "../../components";
import { useLockStore } from "../../hooks/useLockStore";
import { useSettingsStore } from "../../hooks/useSettingsStore";
import { useTranslation } from "../../i18n";
import { ChoiceRow } from "./ChoiceRow";
import { SettingRow } from "./SettingRow";

const AUTO_LOCK_MINUTES = [0, 1, 2, 5, 10, 15];

export function SecuritySettings() {
  const { t } = useTranslation();
  const lockApp = useLockStore((state) => state.lockApp);
  const autoLockMinutes = useSettingsStore((state) => state.autoLockMinutes);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  return (
    <RowGroup>
      <SettingRow
        icon="keypad-outline"
        title={t("settings.changePin")}
        onPress={() => router.navigate("/change-pin")}
      />
      <ChoiceRow
        icon="timer-outline"
        title={t("settings.autoLock.title")}
        explanation={t("settings.autoLock.explanation")}
        options={AUTO_LOCK_MINUTES.map((count) => ({ value: count, label: t("settings.autoLock.minutes", { count }) }))}
        value={autoLockMinutes}
        onChange={(minutes) => updateSettings({ autoLockMinutes: minutes })}
      />
      <SettingRow icon="lock-closed-outline" title={t("settings.lockNow")} hasChevron={false} onPress={lockApp} />
    </RowGroup>
  );
}
