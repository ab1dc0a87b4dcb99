import { TextInput, View } from "react-native";

import { useTranslation } from "../i18n";
import { createThemedStyles, fonts, MIN_TOUCH_SIZE, radii, spacing, useTheme } from "../theme";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

export function SearchField({ label, value, onChangeText, style }) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useStyles();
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
        style={styles.input}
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
  searchIcon: { position: "absolute", left: spacing.md, pointerEvents: "none" },
  clearButton: { position: "absolute", right: 0 },
}));
