import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";

import { RowGroupItem, SectionTitle } from "../../components";
import { useTranslation } from "../../i18n";
import { spacing } from "../../theme";
import { OpenChangeRow } from "./OpenChangeRow";
import { ReapplyAllBanner } from "./ReapplyAllBanner";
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
  return [{ type: "title", key: type, title }, ...rows];
}

function renderRow({ item: row }) {
  if (row.type === "title") return <SectionTitle style={styles.title}>{row.title}</SectionTitle>;
  if (row.type === "refused") return <RefusedChangeCard item={row.item} />;
  return (
    <RowGroupItem isFirst={row.isFirst} isLast={row.isLast}>
      <OpenChangeRow item={row.item} />
    </RowGroupItem>
  );
}

/** Conflicts and rejections, then the open changes, newest first. */
export function ChangeList({ refusedChanges, openChanges, header, emptyState }) {
  const { t } = useTranslation();
  const rows = [
    ...buildSection("refused", t("sync.sections.refused"), refusedChanges),
    ...buildSection("open", t("sync.sections.open"), [...openChanges].reverse()),
  ];
  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <ReapplyAllBanner refusedChanges={refusedChanges} />
        </View>
      }
      ListEmptyComponent={emptyState}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  header: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  title: { marginTop: spacing.sm, marginBottom: spacing.sm },
});
