import { useTheme } from "../../theme";

/** Screens draw their own header. The background prevents a light flash between two dark screens. */
export function useStackOptions() {
  const { colors } = useTheme();
  return { headerShown: false, contentStyle: { backgroundColor: colors.page } };
}
