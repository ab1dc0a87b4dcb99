import { Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";

import { useDeviceStore } from "../src/hooks/useDeviceStore";
import { AccessGuard } from "../src/screens/shell/AccessGuard";
import { useStackOptions } from "../src/screens/shell/useStackOptions";
import { useTheme } from "../src/theme";

export { CrashScreen as ErrorBoundary } from "../src/screens/shell/CrashScreen";

export default function RootLayout() {
  const { isDark } = useTheme();
  const stackOptions = useStackOptions();
  const isApproved = useDeviceStore((state) => state.device.status === "approved");

  return (
    <AccessGuard>
      <StatusBar style={isDark ? "light" : "dark"} />
      <Stack screenOptions={stackOptions}>
        <Stack.Protected guard={isApproved}>
          <Stack.Screen name="(main)" />
        </Stack.Protected>
        <Stack.Screen name="pair" />
      </Stack>
    </AccessGuard>
  );
}
