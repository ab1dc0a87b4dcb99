import { IconSquare, ListRow } from "../../components";

export function MenuRow({ icon, isDestructive = false, ...rowProps }) {
  return (
    <ListRow
      leading={<IconSquare icon={icon} size={36} tone={isDestructive ? "error" : "primary"} />}
      titleColor={isDestructive ? "failing" : "text"}
      hasChevron={false}
      {...rowProps}
    />
  );
}
