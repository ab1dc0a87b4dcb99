import { View } from "react-native";

import { Icon, Text, Touchable } from "../../components";
import { useTranslation } from "../../i18n";
import { createThemedStyles, radii, spacing } from "../../theme";

const DIGIT_ROWS = [
  ["1", "2", "3"],
  ["4", "5", "6"],
  ["7", "8", "9"],
];

export function PinPad({ isCompact, disabled, onDigit, onDelete }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const keyStyle = [styles.key, isCompact && styles.compactKey];

  function renderDigitKey(digit) {
    return (
      <Touchable key={digit} disabled={disabled} onPress={() => onDigit(digit)} style={[keyStyle, styles.digitKey]}>
        <Text weight="medium" maxFontSizeMultiplier={1.3} style={styles.digit}>
          {digit}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={isCompact ? styles.compactPad : styles.pad}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} style={styles.row}>
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        {renderDigitKey("0")}
        <Touchable aria-label={t("lock.deleteDigit")} disabled={disabled} onPress={onDelete} style={keyStyle}>
          <Icon name="backspace-outline" size={26} />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pad: { gap: 14 },
  compactPad: { gap: spacing.sm },
  row: { flexDirection: "row", justifyContent: "flex-end", gap: spacing.xl },
  key: { width: 76, height: 76, alignItems: "center", justifyContent: "center", borderRadius: radii.round },
  compactKey: { width: 60, height: 60 },
  digitKey: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  digit: { fontSize: 28, lineHeight: 34 },
}));
