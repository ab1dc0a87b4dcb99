import { View } from "react-native";

import { SectionTitle } from "../../components";
import { createThemedStyles, spacing } from "../../theme";
import { SegmentList } from "./SegmentList";

/** A SegmentList of sections { title, items, renderRow }. A section without items is left out. */
export function SectionedList({ sections, ...listProps }) {
  const styles = useStyles();
  const rows = sections
    .filter((section) => section.items.length > 0)
    .flatMap((section) => [
      { id: `title:${section.items[0].id}`, section },
      ...section.items.map((item) => ({ id: item.id, section, item })),
    ]);

  function renderRow({ section, item }) {
    if (item) return section.renderRow(item);
    return (
      <View style={styles.title}>
        <SectionTitle>{section.title}</SectionTitle>
      </View>
    );
  }

  return (
    <SegmentList
      items={rows}
      renderRow={renderRow}
      getItemType={({ item }) => (item ? "item" : "title")}
      {...listProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  title: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, backgroundColor: colors.page },
}));
