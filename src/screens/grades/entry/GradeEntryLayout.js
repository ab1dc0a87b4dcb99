import { ScrollView, View } from "react-native";

import { useLayout } from "../../../hooks/useLayout";
import { createThemedStyles, MAX_FORM_WIDTH, radii, spacing } from "../../../theme";
import { ColumnDistribution } from "./ColumnDistribution";
import { Keypad } from "./Keypad";
import { SaveFailureBanner } from "./SaveFailureBanner";

const MIN_WIDTH_FOR_PANEL = 720;
const MIN_WIDTH_FOR_AVATAR = 375;
// With its hit slop, each key is at least 44 points wide.
const KEYPAD_WIDTH_BY_SCALE = { grades1to6: 316, points0to15: 364 };
const PANEL_PADDING = spacing.md;

/**
 * A table with its keypad, which never overlaps it: in a permanent panel on a tablet, beside the table on a phone in
 * landscape, and otherwise below it. renderTable(tableWidth) draws the table.
 */
export function GradeEntryLayout({ entry, gradebook, width, isReadOnly, renderTable }) {
  const { isTablet, isLandscape, fontScale } = useLayout();
  const styles = useStyles();
  const { gradeScale } = gradebook.course;
  const hasPanel = isTablet && width >= MIN_WIDTH_FOR_PANEL;
  const hasKeypad = !isReadOnly && (hasPanel || entry.selection !== null);
  const isBeside = hasKeypad && (hasPanel || (!isTablet && isLandscape));
  const sideWidth = isBeside ? KEYPAD_WIDTH_BY_SCALE[gradeScale] + (hasPanel ? 2 * PANEL_PADDING : 0) : 0;

  function listColumnValues() {
    return gradebook.students
      .filter((student) => !student.isFlagged)
      .map((student) => entry.getCell({ studentId: student.id, columnId: entry.column.id })?.value ?? null);
  }

  const keypad = (
    <Keypad
      entry={entry}
      gradeScale={gradeScale}
      hasAvatar={hasPanel || (!isBeside && width >= MIN_WIDTH_FOR_AVATAR * fontScale)}
      hasDoneButton={!hasPanel}
      style={hasPanel ? styles.keypadCard : styles.dockedKeypad}
    />
  );

  return (
    <View style={styles.layout}>
      <View style={styles.table}>
        <SaveFailureBanner failures={entry.failures} students={gradebook.students} onRetry={entry.retryFailures} />
        {renderTable(width - sideWidth)}
        {hasKeypad && !isBeside && <View style={styles.dock}>{keypad}</View>}
      </View>
      {isBeside && (
        <View style={[styles.side, { width: sideWidth }]}>
          <ScrollView bounces={false} contentContainerStyle={[styles.sideContent, hasPanel && styles.panel]}>
            {hasPanel && entry.column && (
              <ColumnDistribution title={entry.column.title} values={listColumnValues()} gradeScale={gradeScale} />
            )}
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
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 -10px 16px -12px ${colors.shadow}`,
  },
  dockedKeypad: { width: "100%", maxWidth: MAX_FORM_WIDTH, alignSelf: "center" },
  side: { borderLeftWidth: 1, borderColor: colors.border },
  sideContent: { flexGrow: 1, justifyContent: "flex-end" },
  panel: { gap: spacing.md, padding: PANEL_PADDING, backgroundColor: colors.page },
  keypadCard: { borderWidth: 1, borderColor: colors.border, borderRadius: radii.card, backgroundColor: colors.surface },
}));
