import { useState } from "react";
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

export function EditorHeader({ plan, subtitle, mode, onChangeMode, canUndo, onUndo }) {
  const { t } = useTranslation();
  const { width, fontScale } = useLayout();
  const styles = useStyles();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isSingleRow = width >= MIN_SINGLE_ROW_WIDTH * fontScale;
  const modeControl = (
    <SegmentedControl
      label={t("seating.mode.label")}
      options={MODES.map((value) => ({ value, label: t(`seating.mode.${value}`) }))}
      value={mode}
      onChange={onChangeMode}
      style={isSingleRow ? [styles.inlineModes, { width: INLINE_MODES_WIDTH * fontScale }] : styles.modes}
    />
  );

  return (
    <View style={styles.header}>
      <StackHeader title={plan.name} subtitle={subtitle}>
        {isSingleRow && modeControl}
        <View style={styles.actions}>
          <IconButton icon="arrow-undo-outline" label={t("common.undo")} disabled={!canUndo} onPress={onUndo} />
          <IconButton icon="share-outline" label={t("seating.menu.share")} onPress={() => openShareForm(plan.id)} />
          <IconButton
            icon="ellipsis-horizontal"
            label={t("seating.menu.open", { name: plan.name })}
            onPress={() => setIsMenuOpen(true)}
          />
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
