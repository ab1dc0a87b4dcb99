import { useState } from "react";
import { TextInput, View } from "react-native";

import { useTranslation } from "../i18n";
import { createThemedStyles, fonts, MIN_TOUCH_SIZE, radii, spacing, useTheme } from "../theme";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

export function SearchField({ label, value, onChangeText, style }) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSubtle}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={isDark ? "dark" : "light"}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, isFocused && styles.focusedInput]}
      />
      <Icon name="search-outline" size={18} color="textSubtle" style={styles.searchIcon} />
      {value !== "" && (
        <IconButton
          icon="close-circle"
          size={18}
          color="textSubtle"
          label={t("common.clearSearch")}
          onPress={() => onChangeText("")}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { justifyContent: "center" },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 38,
    paddingRight: MIN_TOUCH_SIZE,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 15,
  },
  focusedInput: { borderColor: colors.primary, outlineWidth: 1, outlineStyle: "solid", outlineColor: colors.primary },
  searchIcon: { position: "absolute", left: spacing.md, pointerEvents: "none" },
  clearButton: { position: "absolute", right: 0 },
}));
