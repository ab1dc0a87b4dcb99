import { Avatar, ListRow } from "../../components";
import { formatFullName } from "../../domain/names";
import { BadgeRow } from "../courses/BadgeRow";
import { LeftCourseBadge } from "./LeftCourseBadge";

export function StudentRow({ student, ...rowProps }) {
  return (
    <ListRow title={formatFullName(student)} leading={<Avatar student={student} />} {...rowProps}>
      <BadgeRow>{student.isFlagged && <LeftCourseBadge />}</BadgeRow>
    </ListRow>
  );
}
