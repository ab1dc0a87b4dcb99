import { ScrollView, View } from "react-native";

import { useLayout } from "../../../hooks/useLayout";
import { createThemedStyles, MAX_FORM_WIDTH, radii, spacing } from "../../../theme";
import { ColumnDistribution } from "./ColumnDistribution";
import { Keypad } from "./Keypad";
import { SaveFailureBanner } from "./SaveFailureBanner";

const MIN_WIDTH_FOR_DISTRIBUTION = 680;
const MIN_WIDTH_FOR_AVATAR = 375;
// With its hit slop, each key is at least 44 points wide.
const KEYPAD_WIDTH_BY_SCALE = { grades1to6: 316, points0to15: 364 };
const PANEL_PADDING = spacing.md;

/**
 * A table with its keypad, which never overlaps it. In landscape the keypad is beside the table, on a tablet in a
 * permanent panel. Otherwise it is below. A tablet adds the column's distribution. renderTable(tableWidth) draws the table.
 */
export function GradeEntryLayout({ entry, gradebook, width, isReadOnly, renderTable }) {
  const { isTablet, isLandscape, fontScale } = useLayout();
  const styles = useStyles();
  const { gradeScale } = gradebook.course;
  const hasDistribution = isTablet && width >= MIN_WIDTH_FOR_DISTRIBUTION;
  const hasPanel = hasDistribution && isLandscape;
  const hasKeypad = !isReadOnly && (hasPanel || entry.selection !== null);
  const isBeside = hasKeypad && (hasPanel || (!isTablet && isLandscape));
  const sideWidth = isBeside ? KEYPAD_WIDTH_BY_SCALE[gradeScale] + (hasPanel ? 2 * PANEL_PADDING : 0) : 0;

  function listColumnValues() {
    return gradebook.students
      .filter((student) => !student.isFlagged)
      .map((student) => entry.getCell({ studentId: student.id, columnId: entry.column.id })?.value ?? null);
  }

  const distribution = hasKeypad && hasDistribution && entry.column && (
    <ColumnDistribution
      title={entry.column.pluralTitle ?? entry.column.title}
      values={listColumnValues()}
      gradeScale={gradeScale}
      style={!hasPanel && styles.dockedDistribution}
    />
  );

  const keypad = (
    <Keypad
      entry={entry}
      gradeScale={gradeScale}
      hasAvatar={hasPanel || (!isBeside && width >= MIN_WIDTH_FOR_AVATAR * fontScale)}
      hasDoneButton={!hasPanel}
      style={[hasPanel && styles.keypadCard, !isBeside && styles.dockedKeypad]}
    />
  );

  return (
    <View style={styles.layout}>
      <View style={styles.table}>
        <SaveFailureBanner failures={entry.failures} students={gradebook.students} onRetry={entry.retryFailures} />
        {renderTable(width - sideWidth)}
        {hasKeypad && !isBeside && (
          <View style={styles.dock}>
            {distribution}
            {keypad}
          </View>
        )}
      </View>
      {isBeside && (
        <View style={[styles.side, { width: sideWidth }]}>
          <ScrollView bounces={false} contentContainerStyle={[styles.sideContent, hasPanel && styles.panel]}>
            {distribution}
            {keypad}
          </ScrollView>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  layout: { flex: 1, flexDirection: "row" },
  table: { flex: 1 },
  dock: {
    flexDirection: "row",
    justifyContent: "center",
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 -10px 16px -12px ${colors.shadow}`,
  },
  dockedKeypad: { flex: 3, maxWidth: MAX_FORM_WIDTH },
  dockedDistribution: { flex: 2, justifyContent: "space-between", margin: PANEL_PADDING, marginRight: spacing.xs },
  side: { borderLeftWidth: 1, borderColor: colors.border },
  sideContent: { flexGrow: 1, justifyContent: "flex-end" },
  panel: { gap: spacing.md, padding: PANEL_PADDING, backgroundColor: colors.page },
  keypadCard: { borderWidth: 1, borderColor: colors.border, borderRadius: radii.card, backgroundColor: colors.surface },
}));
