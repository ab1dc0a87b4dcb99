import { ListRow, RowGroup, SectionTitle } from "../../components";
import { canCreateWarning } from "../../domain/warnings";
import { useWarnings } from "../../hooks/useWarnings";
import { useTranslation } from "../../i18n";
import { AddRow } from "../courses/AddRow";
import { openNewWarning } from "../courses/navigation";
import { WarningRow } from "./WarningRow";

export function StudentWarnings({ course, student }) {
  const { t } = useTranslation();
  const warnings = useWarnings(course.id).filter((warning) => warning.studentId === student.id);
  const canCreate = canCreateWarning(course, student);

  return (
    <>
      <SectionTitle>{t("courses.segments.warnings")}</SectionTitle>
      <RowGroup>
        {warnings.map((warning) => (
          <WarningRow key={warning.id} warning={warning} gradeScale={course.gradeScale} />
        ))}
        {canCreate && <AddRow label={t("warnings.create")} onPress={() => openNewWarning(course.id, student.id)} />}
        {!canCreate && warnings.length === 0 && <ListRow title={t("warnings.none")} titleColor="textSubtle" />}
      </RowGroup>
    </>
  );
}
