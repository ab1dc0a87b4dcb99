import { Icon, ListRow } from "../../components";

/** The last row of a group, which adds a record to it. */
export function AddRow({ label, onPress }) {
  return (
    <ListRow
      title={label}
      titleColor="primary"
      leading={<Icon name="add-circle-outline" size={22} color="primary" />}
      hasChevron={false}
      onPress={onPress}
    />
  );
}
