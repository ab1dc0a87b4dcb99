import { memo, useDeferredValue } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { Icon } from "../../../components";
import { useTranslation } from "../../../i18n";
import { createThemedStyles, spacing } from "../../../theme";
import { STATUS_ICONS } from "../../courses/StatusBadge";
import { TableText } from "../TableText";
import { ScrollIndicator } from "./ScrollIndicator";

const MAX_SINGLE_LINE_TITLE_LENGTH = 7;
const TWO_LINE_HEIGHT_RATIO = 1.25;

/** "Klassenarbeit 2" becomes ["Klassenarbeit", " 2"], so that truncation keeps what tells similar columns apart. */
function splitTrailingNumber(title) {
  return title.match(/^(.{6,})(\s\d{1,2})$/)?.slice(1) ?? [title];
}

/** A long title wraps at a space or hyphen. A single word is truncated instead of broken. */
function hasTwoTitleLines(column) {
  const [text] = splitTrailingNumber(column.title);
  return text.length > MAX_SINGLE_LINE_TITLE_LENGTH && /[\s-]/.test(text);
}

const ColumnHeader = memo(function ColumnHeader({ column, width, isSelected }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isSelected ? "primary" : "text";
  return (
    <View accessible style={[styles.column, { width }]}>
      <View style={styles.line}>
        {splitTrailingNumber(column.title).map((text, index) => (
          <TableText
            key={index}
            variant="label"
            color={color}
            align="center"
            numberOfLines={hasTwoTitleLines(column) ? 2 : 1}
            style={index === 0 ? styles.title : styles.number}
          >
            {text.trim()}
          </TableText>
        ))}
      </View>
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
export const GridHeader = memo(function GridHeader({ columns, selectedColumnId, metrics, scrollX }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const visibleRatio = metrics.visibleColumnCount / columns.length;
  const height = metrics.rowHeight * (columns.some(hasTwoTitleLines) ? TWO_LINE_HEIGHT_RATIO : 1);
  // The first frame has only the titles that are on screen.
  const columnLimit = useDeferredValue(Infinity, metrics.visibleColumnCount);
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));
  return (
    <View style={[styles.header, { height }]}>
      <View style={[styles.name, { width: metrics.nameWidth }]}>
        <TableText variant="label" color="textSubtle">
          {t("grades.student")}
        </TableText>
      </View>
      <View style={styles.viewport}>
        <Animated.View style={[styles.columns, { width: columns.length * metrics.columnWidth }, scrollStyle]}>
          {columns.slice(0, columnLimit).map((column) => (
            <ColumnHeader
              key={column.id}
              column={column}
              width={metrics.columnWidth}
              isSelected={column.id === selectedColumnId}
            />
          ))}
        </Animated.View>
        {visibleRatio < 1 && <ScrollIndicator scrollX={scrollX} visibleRatio={visibleRatio} />}
      </View>
      <View style={[styles.column, styles.average, { width: metrics.averageWidth }]}>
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
  columns: { flex: 1, flexDirection: "row" },
  column: { alignItems: "center", justifyContent: "center", paddingHorizontal: 2 },
  line: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: 3 },
  title: { flexShrink: 1 },
  number: { flexShrink: 0 },
  average: { borderLeftWidth: 1, borderColor: colors.border, backgroundColor: colors.surfaceMuted },
}));
