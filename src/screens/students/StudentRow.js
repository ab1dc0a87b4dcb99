import { Avatar, Badge, ListRow } from "../../components";
import { formatFullName } from "../../domain/names";
import { useTranslation } from "../../i18n";
import { BadgeRow } from "../courses/BadgeRow";

export function StudentRow({ student, ...rowProps }) {
  const { t } = useTranslation();
  return (
    <ListRow title={formatFullName(student)} leading={<Avatar student={student} />} {...rowProps}>
      <BadgeRow>
        {student.isFlagged && <Badge tone="error" icon="flag-outline" label={t("students.leftCourse")} />}
      </BadgeRow>
    </ListRow>
  );
}
