import { StyleSheet, View } from "react-native";

import { getToneColorNames, useTheme } from "../theme";
import { Icon } from "./Icon";

/** An icon on the tint of a tone, or a white icon on solidColor. */
export function IconSquare({ icon, size = 44, tone = "primary", solidColor }) {
  const { colors } = useTheme();
  const { text, tint } = getToneColorNames(tone);
  const shape = { width: size, height: size, borderRadius: size * 0.28, backgroundColor: solidColor ?? colors[tint] };
  return (
    <View style={[styles.square, shape]}>
      <Icon name={icon} size={Math.max(18, size / 2)} color={solidColor ? "onSolid" : text} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { alignItems: "center", justifyContent: "center" },
});
