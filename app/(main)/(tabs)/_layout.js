import { Tabs } from "expo-router/js-tabs";

import { useLayout } from "../../../src/hooks/useLayout";
import { useTranslation } from "../../../src/i18n";
import { TabBar } from "../../../src/screens/shell/TabBar";
import { TabScene } from "../../../src/screens/shell/TabScene";
import { FreezeViewOnBlur } from "../../../src/store/FreezeViewOnBlur";

export default function TabsLayout() {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  return (
    <FreezeViewOnBlur>
      <Tabs
        screenOptions={{ headerShown: false, tabBarPosition: isTablet ? "left" : "bottom" }}
        screenLayout={({ children }) => <TabScene hasRail={isTablet}>{children}</TabScene>}
        tabBar={(tabBarProps) => <TabBar {...tabBarProps} isRail={isTablet} />}
      >
        <Tabs.Screen name="index" options={{ title: t("common.tabs.courses") }} />
        <Tabs.Screen name="statistics" options={{ title: t("common.tabs.statistics"), freezeOnBlur: true }} />
        <Tabs.Screen name="seating" options={{ title: t("common.tabs.seating"), freezeOnBlur: true }} />
        <Tabs.Screen name="sync" options={{ title: t("common.tabs.sync"), freezeOnBlur: true }} />
        <Tabs.Screen name="settings" options={{ title: t("common.tabs.settings") }} />
      </Tabs>
    </FreezeViewOnBlur>
  );
}
