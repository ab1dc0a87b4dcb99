import { memo, useState } from "react";
import { View } from "react-native";

import { IconButton, navigateBack, SegmentedControl, StackHeader } from "../../../components";
import { useLayout } from "../../../hooks/useLayout";
import { useTranslation } from "../../../i18n";
import { createThemedStyles, spacing } from "../../../theme";
import { openShareForm } from "../navigation";
import { PlanMenu } from "../PlanMenu";

const MODES = ["students", "seats", "rollCall"];
const INLINE_MODES_WIDTH = 320;
const MIN_SINGLE_ROW_WIDTH = 720;
// On a narrower screen the subtitle needs the space, and the menu also offers Share.
const MIN_WIDTH_WITH_SHARE_BUTTON = 380;

const ModeControl = memo(function ModeControl({ mode, onChange, isInline }) {
  const { t } = useTranslation();
  const { fontScale } = useLayout();
  const styles = useStyles();
  return (
    <SegmentedControl
      label={t("seating.mode.label")}
      options={MODES.map((value) => ({ value, label: t(`seating.mode.${value}`) }))}
      value={mode}
      onChange={onChange}
      style={isInline ? [styles.inlineModes, { width: INLINE_MODES_WIDTH * fontScale }] : styles.modes}
    />
  );
});

const PlanActions = memo(function PlanActions({ planId, planName, setIsMenuOpen }) {
  const { t } = useTranslation();
  const { width, fontScale } = useLayout();
  return (
    <>
      {width >= MIN_WIDTH_WITH_SHARE_BUTTON * fontScale && (
        <IconButton icon="share-outline" label={t("seating.menu.share")} onPress={() => openShareForm(planId)} />
      )}
      <IconButton
        icon="ellipsis-horizontal"
        label={t("seating.menu.open", { name: planName })}
        onPress={() => setIsMenuOpen(true)}
      />
    </>
  );
});

export function EditorHeader({ plan, subtitle, mode, onChangeMode, canUndo, onUndo }) {
  const { t } = useTranslation();
  const { width, fontScale } = useLayout();
  const styles = useStyles();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isSingleRow = width >= MIN_SINGLE_ROW_WIDTH * fontScale;
  const modeControl = <ModeControl mode={mode} onChange={onChangeMode} isInline={isSingleRow} />;

  return (
    <View style={styles.header}>
      <StackHeader title={plan.name} subtitle={subtitle}>
        {isSingleRow && modeControl}
        <View style={styles.actions}>
          <IconButton icon="arrow-undo-outline" label={t("common.undo")} disabled={!canUndo} onPress={onUndo} />
          <PlanActions planId={plan.id} planName={plan.name} setIsMenuOpen={setIsMenuOpen} />
        </View>
      </StackHeader>
      {!isSingleRow && modeControl}
      {isMenuOpen && <PlanMenu plan={plan} onClose={() => setIsMenuOpen(false)} onDelete={navigateBack} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { borderBottomWidth: 1, borderColor: colors.border },
  actions: { flexDirection: "row", marginRight: -spacing.xs },
  modes: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  inlineModes: { marginHorizontal: spacing.sm },
}));
