import { View } from "react-native";

import { Badge, Button, Card, Text, useSnackbar } from "../../components";
import { useEditActions } from "../../hooks/useEditActions";
import { useLayout } from "../../hooks/useLayout";
import { useTranslation } from "../../i18n";
import { createThemedStyles, MAX_SIDE_BY_SIDE_FONT_SCALE, radii, spacing } from "../../theme";
import { describeChange } from "./describeChange";
import { useDiscardChange } from "./useDiscardChange";

const MAX_SHORT_VALUE_LENGTH = 4;

function ValueBox({ label, value, isShort }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${[value.text, value.detail].filter(Boolean).join(", ")}`}
      style={[styles.valueBox, isShort && styles.shortValueBox]}
    >
      <Text variant="label" weight="regular" color="textSecondary" style={styles.shrinking}>
        {label}
      </Text>
      <Text variant={isShort ? "headerTitle" : "rowTitle"}>{value.text}</Text>
      {Boolean(value.detail) && (
        <Text variant="metadata" color="textSecondary" selectable>
          {value.detail}
        </Text>
      )}
    </View>
  );
}

/** Two columns of equal width, or stacked when the text is enlarged. */
function SplitRow({ first, second }) {
  const styles = useStyles();
  const isSideBySide = useLayout().fontScale <= MAX_SIDE_BY_SIDE_FONT_SCALE;
  return (
    <View style={[styles.pair, isSideBySide && styles.sideBySide]}>
      <View style={isSideBySide && styles.half}>{first}</View>
      <View style={isSideBySide && styles.half}>{second}</View>
    </View>
  );
}

function explainRefusal(item, { t, formatError }) {
  if (item.isTermReopened) return t("sync.refused.termReopened");
  const code = item.refusalCode ?? item.code;
  if (code) return formatError({ code });
  return item.isLate ? t("sync.refused.lateConflict") : null;
}

function getServerValueLabel({ state, author }, t) {
  if (state === "rejected") return t("sync.refused.currentValue");
  return author ? t("sync.refused.keptFrom", { author }) : t("sync.refused.keptFromSchool");
}

export function RefusedChangeCard({ item }) {
  const translator = useTranslation();
  const { t } = translator;
  const styles = useStyles();
  const { showSnackbar, showError } = useSnackbar();
  const { reapplyChange } = useEditActions();
  const discardItem = useDiscardChange();
  const { title, subtitle, ownValue, serverValue } = describeChange(item, translator);
  const isConflict = item.state === "conflict";
  const explanation = explainRefusal(item, translator);
  const hasServerValue = isConflict || item.serverPayload !== null;
  const isShort = (hasServerValue ? [serverValue, ownValue] : [ownValue]).every(
    ({ text, detail }) => text.length <= MAX_SHORT_VALUE_LENGTH && !detail,
  );
  const discardLabel =
    isConflict && isShort ? t("sync.refused.keepValue", { value: serverValue.text }) : t("sync.refused.discard");
  const reapplyLabel = isShort ? t("sync.refused.reapplyValue", { value: ownValue.text }) : t("sync.refused.reapply");
  const ownValueBox = <ValueBox label={t("sync.refused.ownValue")} value={ownValue} isShort={isShort} />;

  function reapplyItem() {
    reapplyChange(item.id).then(() => showSnackbar({ message: t("sync.refused.reapplied") }), showError);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.shrinking}>
          <Text variant="rowTitle">{title}</Text>
          <Text variant="metadata" color="textSubtle">
            {subtitle}
          </Text>
        </View>
        <Badge
          tone="error"
          icon={isConflict ? "git-compare-outline" : "close-circle-outline"}
          label={t(`sync.refused.${item.state}`)}
        />
      </View>
      {explanation && (
        <Text variant="metadata" color="textSecondary">
          {explanation}
        </Text>
      )}
      {hasServerValue ? (
        <SplitRow
          first={<ValueBox label={getServerValueLabel(item, t)} value={serverValue} isShort={isShort} />}
          second={ownValueBox}
        />
      ) : (
        ownValueBox
      )}
      <SplitRow
        first={
          <Button
            variant="secondary"
            isCompact
            label={discardLabel}
            onPress={() => discardItem(item)}
            style={styles.button}
          />
        }
        second={
          <Button
            isCompact
            label={reapplyLabel}
            disabled={!item.canReapply}
            onPress={reapplyItem}
            style={styles.button}
          />
        }
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { marginBottom: spacing.sm },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-start",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
  shrinking: { flexShrink: 1 },
  pair: { gap: spacing.sm },
  sideBySide: { flexDirection: "row" },
  half: { flex: 1 },
  button: { flexGrow: 1 },
  valueBox: {
    flexGrow: 1,
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  shortValueBox: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: spacing.sm },
}));
