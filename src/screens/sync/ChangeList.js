import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";

import { Card, EmptyState, RowGroupItem, SectionTitle } from "../../components";
import { useTranslation } from "../../i18n";
import { spacing } from "../../theme";
import { ChangeRow } from "./ChangeRow";
import { groupRefusedChanges } from "./groupRefusedChanges";
import { RefusedChangeCard } from "./RefusedChangeCard";

// The default would keep a row in view and scroll a new conflict above it out of sight.
const SCROLL_ANCHORING = { disabled: true };

function buildSection(type, title, items) {
  if (items.length === 0) return [];
  const rows = items.map((item, index) => ({
    type,
    key: item.id,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return [{ type: "title", key: title, title }, ...rows];
}

function renderRow({ item: row }) {
  if (row.type === "title") return <SectionTitle style={styles.title}>{row.title}</SectionTitle>;
  if (row.type === "card") return <RefusedChangeCard item={row.item} />;
  return (
    <RowGroupItem isFirst={row.isFirst} isLast={row.isLast}>
      <ChangeRow item={row.item} />
    </RowGroupItem>
  );
}

function EmptyQueue() {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle style={styles.title}>{t("sync.sections.open")}</SectionTitle>
      <Card>
        <EmptyState
          icon="file-tray-outline"
          title={t("sync.empty.title")}
          message={t("sync.empty.message")}
          style={styles.emptyState}
        />
      </Card>
    </>
  );
}

/** Conflicts and rejections, then the open changes, newest first. */
export function ChangeList({ refusedChanges, openChanges, header }) {
  const { t } = useTranslation();
  const { individual, reopened, locked } = groupRefusedChanges(refusedChanges);
  const rows = [
    ...buildSection("card", t("sync.sections.refused"), individual),
    ...buildSection("row", t("sync.sections.termLock"), [...reopened, ...locked]),
    ...buildSection("row", t("sync.sections.open"), [...openChanges].reverse()),
  ];
  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListEmptyComponent={EmptyQueue}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  header: { gap: spacing.md, paddingTop: spacing.xs },
  emptyState: { paddingHorizontal: 0, paddingVertical: spacing.sm },
  title: { marginTop: spacing.lg, marginBottom: spacing.sm },
});
