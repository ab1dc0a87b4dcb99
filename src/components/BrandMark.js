import { View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";

import { useTheme } from "../theme";

const DESK_PATH =
  "M14 31h36a2.5 2.5 0 0 1 0 5H14a2.5 2.5 0 0 1 0-5zM15.5 38h5v11.5a2.5 2.5 0 0 1-5 0zM34 38h14.5v6H34zM34 46h14.5v3.5A2.5 2.5 0 0 1 46 52h-9.5a2.5 2.5 0 0 1-2.5-2.5z";
const CHECK_PATH = "M24 19l5.5 5.5L41 13";

/** A teacher's desk with a tick above it, as in assets/mark.svg. */
export function BrandMark({ size }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={18} fill={colors.brand} />
        <Path d={DESK_PATH} fill={colors.onSolid} />
        <Path
          d={CHECK_PATH}
          fill="none"
          stroke={colors.onSolid}
          strokeWidth={4.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
