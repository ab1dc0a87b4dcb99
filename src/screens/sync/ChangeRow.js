import { StyleSheet, View } from "react-native";

import { Badge, IconButton, Text } from "../../components";
import { useTranslation } from "../../i18n";
import { spacing } from "../../theme";
import { describeChange } from "./describeChange";
import { useDiscardChange } from "./useDiscardChange";

export function ChangeRow({ item }) {
  const translator = useTranslation();
  const { t } = translator;
  const discardItem = useDiscardChange();
  const { title, subtitle, previousText, ownValue, sentence } = describeChange(item, translator);

  return (
    <View style={styles.row}>
      <View accessible role="group" aria-label={sentence} style={styles.description}>
        <View style={styles.names}>
          <Text variant="rowTitle">{title}</Text>
          <Text variant="metadata" color="textSubtle">
            {subtitle}
          </Text>
          {item.state === "sent" && <Badge tone="pending" label={t("sync.unconfirmed")} style={styles.badge} />}
          {item.refusalCode === "out_of_scope" && (
            <Badge tone="error" icon="flag-outline" label={t("sync.flagged")} style={styles.badge} />
          )}
        </View>
        <Text color="textSubtle" align="right" style={styles.values}>
          {previousText}
          <Text variant="rowTitle">{ownValue.text}</Text>
        </Text>
      </View>
      <IconButton
        icon="trash-outline"
        size={20}
        color="textSubtle"
        label={t("sync.discard.action", { change: sentence })}
        disabled={!item.canDiscard}
        onPress={() => discardItem(item)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  description: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.sm, paddingVertical: spacing.sm },
  names: { flex: 1 },
  values: { maxWidth: "42%" },
  badge: { alignSelf: "flex-start", marginTop: spacing.xs },
});
