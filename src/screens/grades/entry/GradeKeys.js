import { memo } from "react";
import { View } from "react-native";

import { Icon, Touchable } from "../../../components";
import { formatGrade, listGradeValues } from "../../../domain/grades";
import { useTranslation } from "../../../i18n";
import { createThemedStyles, fonts, MIN_TOUCH_SIZE, radii, spacing } from "../../../theme";
import { TableText } from "../TableText";

const KEY_MARGIN = 3;
const UNDO_KEY = "undo";
const CLEAR_KEY = "clear";
const POINT_VALUES = listGradeValues("points0to15");

const KEY_ROWS_BY_SCALE = {
  grades1to6: [
    ["1+", "2+", "3+", "4+", "5+", UNDO_KEY],
    ["1", "2", "3", "4", "5", "6"],
    ["1-", "2-", "3-", "4-", "5-", CLEAR_KEY],
  ],
  points0to15: [POINT_VALUES.slice(0, 8), POINT_VALUES.slice(8), [UNDO_KEY, CLEAR_KEY]],
};

/** The hit slop fills the gap between keys, so that no tap falls between two of them. */
function Key({ faceStyle, ...touchableProps }) {
  const styles = useStyles();
  return <Touchable hitSlop={KEY_MARGIN} style={[styles.face, faceStyle]} {...touchableProps} />;
}

export const GradeKeys = memo(function GradeKeys({ gradeScale, canEnter, canUndo, onEnter, onUndo }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasWideActions = gradeScale === "points0to15";

  function renderActionKey(key, icon, touchableProps) {
    const label = t(`grades.keypad.${key}`);
    const hasLabel = hasWideActions || key === CLEAR_KEY;
    return (
      <Key key={key} aria-label={label} faceStyle={styles.actionFace} {...touchableProps}>
        {(hasWideActions || !hasLabel) && <Icon name={icon} color="textSecondary" />}
        {hasLabel && (
          <TableText
            variant={hasWideActions ? "metadata" : "caption"}
            weight="semibold"
            color="textSecondary"
            adjustsFontSizeToFit
          >
            {label}
          </TableText>
        )}
      </Key>
    );
  }

  function renderKey(key) {
    if (key === UNDO_KEY) return renderActionKey(key, "arrow-undo-outline", { disabled: !canUndo, onPress: onUndo });
    if (key === CLEAR_KEY) {
      return renderActionKey(key, "backspace-outline", { disabled: !canEnter, onPress: () => onEnter(null) });
    }
    const isWhole = /^\d+$/.test(key);
    return (
      <Key key={key} faceStyle={isWhole && styles.wholeFace} disabled={!canEnter} onPress={() => onEnter(key)}>
        <TableText variant="headerTitle" style={isWhole ? styles.wholeLabel : styles.tendencyLabel}>
          {formatGrade(key)}
        </TableText>
      </Key>
    );
  }

  return KEY_ROWS_BY_SCALE[gradeScale].map((keys) => (
    <View key={keys[0]} style={styles.row}>
      {keys.map(renderKey)}
    </View>
  ));
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: "row" },
  face: {
    minHeight: MIN_TOUCH_SIZE,
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    margin: KEY_MARGIN,
    borderWidth: 1,
    borderColor: "transparent",
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  wholeFace: { minHeight: 52, backgroundColor: colors.primaryTint },
  actionFace: { borderColor: colors.border, backgroundColor: colors.surface },
  wholeLabel: { color: colors.primaryStrong, fontSize: 21, lineHeight: 28 },
  tendencyLabel: { color: colors.textSecondary, fontFamily: fonts.semibold },
}));
