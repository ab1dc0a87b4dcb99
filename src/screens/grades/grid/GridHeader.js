import { memo, useMemo } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { Icon } from "../../../components";
import { useTranslation } from "../../../i18n";
import { createThemedStyles, spacing } from "../../../theme";
import { STATUS_ICONS } from "../../courses/StatusBadge";
import { TableText } from "../TableText";
import { splitColumnTitle } from "./columnTitles";
import { ScrollIndicator } from "./ScrollIndicator";

const TWO_LINE_HEIGHT_RATIO = 4 / 3;

const ColumnHeader = memo(function ColumnHeader({ column, isSelected, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isSelected ? "primary" : "text";
  const { lines, number } = splitColumnTitle(column.title);
  return (
    <View accessible style={[styles.column, style]}>
      {lines.map((line, index) => (
        <View key={index} style={styles.line}>
          <TableText variant="label" color={color} style={styles.title}>
            {line}
          </TableText>
          {number && index === lines.length - 1 && (
            <TableText variant="label" color={color} style={styles.number}>
              {number}
            </TableText>
          )}
        </View>
      ))}
      <View style={styles.line}>
        {!column.isTransferable && <Icon name={STATUS_ICONS.notTransferable} size={12} color="textSubtle" />}
        <TableText variant="label" weight="regular" color={column.isFlagged ? "failing" : "textSubtle"}>
          {column.isFlagged ? t("grades.removedColumn") : t("grades.weight", { percent: column.weightPercent })}
        </TableText>
      </View>
    </View>
  );
});

/** The pinned header row. Its column titles follow `scrollX`, the columns' scroll offset, on the UI thread. */
export const GridHeader = memo(function GridHeader({
  columns,
  columnStart,
  columnEnd,
  selectedColumnId,
  metrics,
  scrollX,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const visibleRatio = metrics.visibleColumnCount / columns.length;
  const hasTwoTitleLines = useMemo(
    () => columns.some(({ title }) => splitColumnTitle(title).lines.length > 1),
    [columns],
  );
  const height = metrics.rowHeight * (hasTwoTitleLines ? TWO_LINE_HEIGHT_RATIO : 1);
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));
  return (
    <View style={[styles.header, { height }]}>
      <View style={[styles.name, metrics.sizeStyles.name]}>
        <TableText variant="label" color="textSubtle">
          {t("grades.student")}
        </TableText>
      </View>
      <View style={styles.viewport}>
        <Animated.View style={[styles.columns, { width: columns.length * metrics.columnWidth }, scrollStyle]}>
          {columns.slice(columnStart, columnEnd).map((column, index) => (
            <ColumnHeader
              key={column.id}
              column={column}
              isSelected={column.id === selectedColumnId}
              style={metrics.columnStyles[columnStart + index]}
            />
          ))}
        </Animated.View>
        {visibleRatio < 1 && <ScrollIndicator scrollX={scrollX} visibleRatio={visibleRatio} />}
      </View>
      <View style={[styles.column, styles.average, metrics.sizeStyles.average]}>
        <TableText variant="label">{t("grades.average")}</TableText>
        <TableText variant="label" weight="regular" color="textSecondary">
          {t("grades.suggestion")}
        </TableText>
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  header: { flexDirection: "row", borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.page },
  name: { justifyContent: "center", paddingLeft: spacing.lg },
  viewport: { flex: 1, overflow: "hidden" },
  columns: { flex: 1 },
  column: { alignItems: "center", justifyContent: "flex-end", paddingHorizontal: 3, paddingBottom: spacing.sm },
  line: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: 3 },
  title: { flexShrink: 1 },
  number: { flexShrink: 0 },
  average: { borderLeftWidth: 1, borderColor: colors.border, backgroundColor: colors.surfaceMuted },
}));
