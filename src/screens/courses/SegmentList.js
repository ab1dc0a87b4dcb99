import { FlashList } from "@shopify/flash-list";

import { Divider } from "../../components";

/** A segment's list of rows with hairlines between them. Each item has an id. */
export function SegmentList({ items, renderRow, ...listProps }) {
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => (
        <>
          {renderRow(item)}
          <Divider />
        </>
      )}
      // By default a new first row would be inserted above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
    />
  );
}
