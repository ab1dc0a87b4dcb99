import { memo } from "react";
import { Pressable, Text, View } from "react-native";

import { Icon } from "../../components";
import { formatGrade, isFailingGrade, isSpecialCode } from "../../domain/grades";
import { useTranslation } from "../../i18n";
import { createThemedStyles, radii, typography } from "../../theme";
import { STATUS_ICONS } from "../courses/StatusBadge";
import { describeCell } from "./describeCell";
import { MAX_TABLE_FONT_SCALE } from "./TableText";

/**
 * A grade with its status marks. `cell` is undefined for an untouched blank, and isBoxed draws it as a field. It is not
 * a Touchable, which would dim a read-only grade. `style` gives its size.
 */
export const GradeCell = memo(function GradeCell({
  student,
  column,
  cell,
  gradeScale,
  isBoxed = false,
  isSelected,
  isReadOnly,
  onSelect,
  style,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const value = cell?.value ?? null;
  const isField = isBoxed && !isReadOnly;
  const valueStyle = [
    styles.value,
    isField && styles.fieldValue,
    isFailingGrade(value, gradeScale) && styles.failingValue,
    isSpecialCode(value, gradeScale) && styles.specialCode,
  ];

  return (
    <Pressable
      role="button"
      aria-label={describeCell({ student, column, cell }, t)}
      aria-expanded={isSelected}
      disabled={isReadOnly}
      onPress={() => onSelect(student.id, column.id)}
      style={({ pressed }) => [styles.cell, style, pressed && styles.pressed]}
    >
      {isField && <View style={[styles.box, value === null ? styles.emptyBox : styles.filledBox]} />}
      {isSelected && <View style={[styles.box, styles.selectedBox]} />}
      {value === null && !isField && !isSelected && <View style={styles.blank} />}
      {value !== null && (
        <Text maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE} style={valueStyle}>
          {formatGrade(value)}
        </Text>
      )}
      {cell?.dirty && <View style={styles.pendingDot} />}
      {(cell?.hasConflict || cell?.hasRejection) && (
        <Icon
          name={STATUS_ICONS[cell.hasConflict ? "conflict" : "rejected"]}
          size={12}
          color="failing"
          style={styles.refusal}
        />
      )}
      {/* A column that is not transferable has the mark once, in its header. */}
      {cell?.isTransferable === false && column.isTransferable && (
        <Icon name={STATUS_ICONS.notTransferable} size={12} color="textSecondary" style={styles.notTransferable} />
      )}
    </Pressable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { alignItems: "center", justifyContent: "center" },
  pressed: { borderRadius: radii.control, backgroundColor: colors.pressed },
  box: { position: "absolute", top: 2, right: 2, bottom: 3, left: 2, borderRadius: radii.control },
  emptyBox: { borderWidth: 1, borderStyle: "dashed", borderColor: colors.borderStrong },
  filledBox: { backgroundColor: colors.primaryTint },
  selectedBox: { borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.surface },
  blank: { width: 8, height: 1, backgroundColor: colors.borderStrong },
  value: { ...typography.rowTitle, color: colors.text, fontSize: 16, fontVariant: ["tabular-nums"] },
  fieldValue: { color: colors.primaryStrong, fontSize: 17 },
  failingValue: { color: colors.failing },
  specialCode: { color: colors.textSecondary, fontSize: 13 },
  pendingDot: {
    position: "absolute",
    top: 9,
    left: "50%",
    width: 6,
    height: 6,
    marginLeft: 14,
    borderRadius: radii.round,
    backgroundColor: colors.pendingDot,
  },
  refusal: { position: "absolute", top: 5, right: "50%", marginRight: 12 },
  notTransferable: { position: "absolute", bottom: 5, left: "50%", marginLeft: 10 },
}));
