import Ionicons from "@expo/vector-icons/Ionicons";
import { memo } from "react";

import { useTheme } from "../theme";

/** A decorative Ionicons glyph. color is a key of theme.colors. */
export const Icon = memo(function Icon({ name, size = 20, color = "text", style }) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} style={style} aria-hidden />;
});
