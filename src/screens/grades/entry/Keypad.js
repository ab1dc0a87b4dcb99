import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { Avatar, IconButton, IconSquare, Touchable } from "../../../components";
import { formatFullName } from "../../../domain/names";
import { useAnnouncement } from "../../../hooks/useAnnouncement";
import { usePhotoPreload } from "../../../hooks/usePhotoPreload";
import { useStableCallback } from "../../../hooks/useStableCallback";
import { useTranslation } from "../../../i18n";
import { MIN_TOUCH_SIZE, spacing } from "../../../theme";
import { BackButtonHandler } from "../../courses/BackButtonHandler";
import { TableText } from "../TableText";
import { GradeKeys } from "./GradeKeys";

const SelectionButtons = memo(function SelectionButtons({ hasPrevious, hasNext, onMove, onDone }) {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        icon="chevron-up"
        label={t("grades.keypad.previous")}
        disabled={!hasPrevious}
        onPress={() => onMove(-1)}
      />
      <IconButton icon="chevron-down" label={t("grades.keypad.next")} disabled={!hasNext} onPress={() => onMove(1)} />
      {onDone && (
        <Touchable onPress={onDone} style={styles.doneButton}>
          <TableText variant="rowTitle" color="primary">
            {t("common.done")}
          </TableText>
        </Touchable>
      )}
    </>
  );
});

function SelectionHeader({ entry, hasAvatar, hasDoneButton }) {
  const { t } = useTranslation();
  const { student, column, selection, studentIndex, studentCount } = entry;
  const positionText = selection.isAtEnd
    ? t("grades.keypad.endOfList")
    : t("grades.keypad.position", { position: studentIndex + 1, studentCount });
  const moveSelection = useStableCallback(entry.moveSelection);
  const closeKeypad = useStableCallback(entry.closeKeypad);
  useAnnouncement(selection.isAtEnd ? positionText : formatFullName(student));
  // Otherwise the initials would flash after each key press.
  usePhotoPreload(hasAvatar ? entry.nextStudent : undefined);

  return (
    <View style={styles.header}>
      {hasAvatar && <Avatar student={student} />}
      <View style={styles.titles}>
        <TableText variant="rowTitle" ellipsizeMode="middle">
          {formatFullName(student)}
        </TableText>
        <View style={styles.subtitle}>
          <TableText variant="metadata" color="textSubtle" style={styles.columnTitle}>
            {column.title}
          </TableText>
          <TableText variant="metadata" color={selection.isAtEnd ? "success" : "textSubtle"} style={styles.position}>
            {`· ${positionText}`}
          </TableText>
        </View>
      </View>
      <SelectionButtons
        hasPrevious={studentIndex > 0}
        hasNext={studentIndex < studentCount - 1}
        onMove={moveSelection}
        onDone={hasDoneButton ? closeKeypad : undefined}
      />
    </View>
  );
}

function HintHeader() {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <IconSquare icon="create-outline" size={36} />
      <View style={styles.titles}>
        <TableText variant="rowTitle">{t("grades.keypad.hintTitle")}</TableText>
        <TableText variant="metadata" color="textSubtle" numberOfLines={2}>
          {t("grades.keypad.hint")}
        </TableText>
      </View>
    </View>
  );
}

export function Keypad({ entry, gradeScale, style, ...headerProps }) {
  const { t } = useTranslation();
  const enterValue = useStableCallback(entry.enterValue);
  const undoEntry = useStableCallback(entry.undoEntry);
  return (
    <View role="group" aria-label={t("grades.keypad.title")} style={[styles.keypad, style]}>
      {entry.selection ? <SelectionHeader entry={entry} {...headerProps} /> : <HintHeader />}
      {entry.selection && <BackButtonHandler onPress={entry.closeKeypad} />}
      <GradeKeys
        gradeScale={gradeScale}
        canEnter={entry.selection?.isAtEnd === false}
        canUndo={entry.canUndo}
        onEnter={enterValue}
        onUndo={undoEntry}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { padding: spacing.xs, paddingBottom: spacing.sm },
  header: { minHeight: 52, flexDirection: "row", alignItems: "center", paddingLeft: spacing.sm },
  titles: { flex: 1, marginLeft: spacing.sm },
  subtitle: { flexDirection: "row", gap: spacing.xs },
  columnTitle: { flexShrink: 1 },
  position: { flexShrink: 0 },
  doneButton: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center", paddingHorizontal: spacing.sm },
});
