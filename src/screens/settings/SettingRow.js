import { IconSquare, ListRow } from "../../components";

export function SettingRow({ icon, tone, ...listRowProps }) {
  return <ListRow leading={<IconSquare icon={icon} tone={tone} size={36} />} {...listRowProps} />;
}
