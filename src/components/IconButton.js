import { memo } from "react";

import { createThemedStyles, MIN_TOUCH_SIZE, radii } from "../theme";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

export const IconButton = memo(function IconButton({
  icon,
  label,
  color = "text",
  size = 22,
  isTinted = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.button, isTinted && styles.tinted, style]} {...touchableProps}>
      <Icon name={icon} size={size} color={isTinted ? "primary" : color} />
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
  },
  tinted: { backgroundColor: colors.primaryTint },
}));
