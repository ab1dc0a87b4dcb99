import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { createThemedStyles, radii } from "../../../theme";

/** Shows which part of the columns is visible. The list's own indicator would be below the last row, out of view. */
export function ScrollIndicator({ scrollX, visibleRatio }) {
  const styles = useStyles();
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollX.get() * visibleRatio }] }));
  return (
    <View style={styles.track}>
      <Animated.View style={[styles.thumb, { width: `${visibleRatio * 100}%` }, scrollStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    position: "absolute",
    right: 0,
    bottom: 0,
    left: 0,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  thumb: { height: 3, borderRadius: radii.round, backgroundColor: colors.borderStrong },
}));
