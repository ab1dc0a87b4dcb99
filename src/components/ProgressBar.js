import { View } from "react-native";
import { Bar } from "react-native-progress";

import { radii, useTheme } from "../theme";

/** progress runs from 0 to 1. color and trackColor are color values, such as those of an accent. */
export function ProgressBar({ label, progress, color, trackColor, style }) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={style}
    >
      <Bar
        progress={progress}
        animated={false}
        width={null}
        height={5}
        borderWidth={0}
        borderRadius={radii.round}
        color={color ?? colors.primary}
        unfilledColor={trackColor ?? colors.border}
      />
    </View>
  );
}
